import { addSeconds } from 'date-fns/addSeconds';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  loadLibraryPage,
  saveTemplate,
} from '../../src/store/slices/librarySlice';
import {
  deleteProposal,
  finishProposal,
  updateDocumentOptions,
} from '../../src/store/slices/proposalsSlice';
import { createTestStore } from './storeFixtures';

/** Advances by one second per call, so that records have a defined order of recency. */
function createAdvancingClock(startDate) {
  let currentDate = startDate;
  return () => {
    currentDate = addSeconds(currentDate, 1);
    return currentDate;
  };
}

/** A test store with helpers that fill the library. They delete their proposals, so the free limit is never reached. */
export async function createLibraryStore(services = createFakeServices()) {
  const testStore = await createTestStore({
    ...services,
    getCurrentDate: createAdvancingClock(services.getCurrentDate()),
  });
  const { runThunk, addProposal } = testStore;

  /** Saves the client and items of `content` by finishing a proposal. */
  async function addToLibrary(content) {
    const { id } = await addProposal(content);
    await runThunk(finishProposal(id));
    await runThunk(deleteProposal(id));
  }

  async function addTemplate({
    name = 'Online store',
    documentOptions,
    ...content
  } = {}) {
    const { id: proposalId } = await addProposal(content);
    if (documentOptions) {
      await runThunk(
        updateDocumentOptions({ proposalId, changes: documentOptions }),
      );
    }
    const template = await runThunk(saveTemplate({ proposalId, name }));
    await runThunk(deleteProposal(proposalId));
    return template;
  }

  const listRecords = listName =>
    runThunk(loadLibraryPage({ listName, offset: 0, pageSize: 100 }));

  return { ...testStore, addToLibrary, addTemplate, listRecords };
}
