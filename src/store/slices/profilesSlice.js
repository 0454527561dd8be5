import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import * as profileRepository from '../../database/repositories/profileRepository';
import { createLogoName } from '../../domain/profile';
import { appDataLoaded } from '../actions';
import { createTransactionThunk, createWriteThunk } from '../createThunk';

// Logos are imported and deleted inside transactions, so the queue keeps
// `deleteUnusedLogos` from seeing a new file before its profile is stored.
async function importPickedLogo(
  { pickedLogoUri, ...fields },
  { logoStorage, createId },
) {
  if (!pickedLogoUri) return fields;
  const logoUri = createLogoName(createId);
  await logoStorage.importLogo(pickedLogoUri, logoUri);
  return { ...fields, logoUri };
}

/** Takes the profile's fields, with `pickedLogoUri` for a logo, and returns `{ profileId }`. */
export const createProfile = createWriteThunk(
  'profiles/create',
  async (transaction, values, context) => {
    const fields = await importPickedLogo(values, context);
    const profileId = await profileRepository.createProfile(
      transaction,
      fields,
      context,
    );
    return {
      profileId,
      profiles: await profileRepository.listProfiles(transaction),
    };
  },
);

/** Takes `{ profileId, changes }`. `pickedLogoUri` replaces the logo and `logoUri: null` removes it. */
export const updateProfile = createWriteThunk(
  'profiles/update',
  async (transaction, request, context) => {
    const changes = await importPickedLogo(request.changes, context);
    await profileRepository.updateProfile(
      transaction,
      { ...request, changes },
      context,
    );
    return { profiles: await profileRepository.listProfiles(transaction) };
  },
);

export const deleteProfile = createWriteThunk(
  'profiles/delete',
  async (transaction, profileId) => {
    await profileRepository.deleteProfile(transaction, profileId);
    return { profiles: await profileRepository.listProfiles(transaction) };
  },
);

export const deleteUnusedLogos = createTransactionThunk(
  'profiles/deleteUnusedLogos',
  async (transaction, _argument, { logoStorage }) => {
    for (const logoName of await logoStorage.listLogos()) {
      const isReferenced = await profileRepository.isLogoReferenced(
        transaction,
        logoName,
      );
      if (!isReferenced) await logoStorage.deleteLogo(logoName);
    }
  },
);

const profilesSlice = createSlice({
  name: 'profiles',
  initialState: [],
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        appDataLoaded,
        createProfile.fulfilled,
        updateProfile.fulfilled,
        deleteProfile.fulfilled,
      ),
      (_state, { payload }) => payload.profiles,
    );
  },
});

export const profilesReducer = profilesSlice.reducer;

/** The default profile comes first. */
export const selectProfiles = state => state.profiles;
export const selectProfile = (state, profileId) =>
  state.profiles.find(({ id }) => id === profileId);
