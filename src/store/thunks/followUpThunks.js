import {
  countFollowUps,
  listFollowUps,
} from '../../database/repositories/followUpRepository';
import { formatCalendarDate } from '../../domain/dateFormats';
import { toCalendarDate } from '../../domain/dates';
import {
  createFollowUpEmail,
  createMailtoUrl,
} from '../../domain/followUpEmail';
import { getFormatLocale } from '../../domain/languages';
import { getTranslator } from '../../i18n';
import { createThunk, createTransactionThunk } from '../createThunk';
import { selectProfile } from '../slices/profilesSlice';
import { loadProposal } from '../slices/proposalsSlice';

// The month is written out, since the client may read 03/04 in the other order.
const EMAIL_DATE_FORMAT = 'PPP';

/** Takes `{ today, maxCount }` and returns `{ proposals, totalCount }`. */
export const loadFollowUps = createTransactionThunk(
  'followUps/load',
  async (transaction, request) => ({
    proposals: await listFollowUps(transaction, request),
    totalCount: await countFollowUps(transaction, request.today),
  }),
);

/** Takes a proposal id. Opens the mail app, or the share sheet when there is no address or no mail app. */
export const composeFollowUp = createThunk(
  'followUps/compose',
  async (proposalId, { dispatch, getState, extra: services }) => {
    const proposal = await dispatch(loadProposal(proposalId)).unwrap();
    const { language } = proposal.documentOptions;
    const locale = getFormatLocale(language, services.getDeviceLocale());
    const email = createFollowUpEmail({
      proposal,
      senderName: selectProfile(getState(), proposal.profileId).name,
      today: toCalendarDate(services.getCurrentDate()),
      t: getTranslator(language),
      formatDate: date => formatCalendarDate(date, EMAIL_DATE_FORMAT, locale),
    });

    const shareEmail = () =>
      services.fileSharing.shareText({
        subject: email.subject,
        message: email.body,
      });
    const address = proposal.clientEmail?.trim();
    if (address) {
      await services.linking
        .openUrl(createMailtoUrl(address, email))
        .catch(shareEmail);
    } else {
      await shareEmail();
    }
  },
);
