import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from '../../src/domain/dates';
import { LINE_ITEM_DEFAULTS } from '../../src/domain/proposal';
import { STATUS } from '../../src/domain/status';
import { createStore } from '../../src/store/createStore';
import { createThunk } from '../../src/store/createThunk';
import { saveTemplate } from '../../src/store/slices/librarySlice';
import {
  createProfile,
  selectProfiles,
} from '../../src/store/slices/profilesSlice';
import {
  changeProposalStatus,
  createProposal,
  updateProposal,
} from '../../src/store/slices/proposalsSlice';
import { saveSettings } from '../../src/store/slices/settingsSlice';
import { loadAppData } from '../../src/store/slices/startupSlice';
import { createSampleSignature } from '../samples/signature';
import { createWebsiteRedesignSample } from '../samples/websiteRedesign';
import { DEMO_HISTORY, WORKSHOPS_PROFILE } from './demoHistory';

const LOGO_NAME = 'northline.png';
const LAST_SEQUENCE_NUMBER = 42;
const LAST_BACKUP_AGE_IN_DAYS = 7;

const closeDatabase = createThunk(
  'demo/closeDatabase',
  (_argument, { extra }) => extra.database.close(),
);

/** Fills an empty database through the app's own thunks, on a clock that is set to each event's date. */
export async function seedDemoData(services) {
  const today = services.getCurrentDate();
  let currentDate = addDays(today, -DEMO_HISTORY[0].ageInDays);
  const store = createStore({ ...services, getCurrentDate: () => currentDate });
  const runThunk = thunk => store.dispatch(thunk).unwrap();

  async function addProfiles() {
    const { sender, logoDataUri } = createWebsiteRedesignSample();
    const logoBytes = Uint8Array.from(
      atob(logoDataUri.split(',')[1]),
      character => character.charCodeAt(0),
    );
    await services.logoStorage.writeLogo(LOGO_NAME, logoBytes);
    return {
      studio: await runThunk(createProfile({ ...sender, logoUri: LOGO_NAME })),
      workshops: await runThunk(createProfile(WORKSHOPS_PROFILE)),
    };
  }

  async function addProposal(
    { content, status, ageInDays, validityDays },
    { profileId },
  ) {
    currentDate = addDays(today, -ageInDays);
    const { id: proposalId } = await runThunk(createProposal(profileId));
    const changes = {
      ...content,
      profileId,
      validUntil:
        validityDays && toCalendarDate(addDays(currentDate, validityDays)),
      lineItems: content.lineItems.map(lineItem => ({
        ...LINE_ITEM_DEFAULTS,
        ...lineItem,
        id: services.createId(),
      })),
    };
    await runThunk(updateProposal({ proposalId, changes }));
    if (status !== STATUS.DRAFT)
      await runThunk(changeProposalStatus({ proposalId, status: STATUS.SENT }));
    return proposalId;
  }

  async function addDecision(
    { content, status, decisionDays, isSigned },
    proposalId,
  ) {
    currentDate = addDays(currentDate, decisionDays);
    const signature = isSigned
      ? {
          ...createSampleSignature(),
          signerName: content.clientContact,
          signedOn: toCalendarDate(currentDate),
        }
      : null;
    await runThunk(changeProposalStatus({ proposalId, status, signature }));
  }

  async function addHistory() {
    await runThunk(
      saveSettings({
        cachedIsPremium: true,
        nextNumber: LAST_SEQUENCE_NUMBER - DEMO_HISTORY.length + 1,
      }),
    );
    const { studio, workshops } = await addProfiles();
    for (const entry of DEMO_HISTORY) {
      const proposalId = await addProposal(
        entry,
        entry.isWorkshop ? workshops : studio,
      );
      if (entry.decisionDays) await addDecision(entry, proposalId);
      if (entry.templateName)
        await runThunk(saveTemplate({ proposalId, name: entry.templateName }));
    }
    const lastBackupAt = addDays(today, -LAST_BACKUP_AGE_IN_DAYS).toISOString();
    await runThunk(
      saveSettings({ lastBackupAt, firstChangeSinceBackupAt: lastBackupAt }),
    );
  }

  await runThunk(loadAppData());
  if (selectProfiles(store.getState()).length === 0) await addHistory();
  await runThunk(closeDatabase());
}
