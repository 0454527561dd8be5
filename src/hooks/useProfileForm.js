import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../components/feedback/toasts';
import { useFormatter } from '../contexts/FormatterContext';
import { useServices } from '../contexts/ServicesContext';
import { getRegionCurrency } from '../domain/currencies';
import { PROFILE_DEFAULTS } from '../domain/profile';
import {
  createProfileSchema,
  toProfileFields,
  toProfileFormValues,
} from '../domain/schemas/profileSchema';
import {
  createProfile,
  deleteUnusedLogos,
  selectProfiles,
  updateProfile,
} from '../store/slices/profilesSlice';
import { useAsyncAction } from './useAsyncAction';

/**
 * The form behind ProfileFields; without `profile` it creates one. A screen calls
 * `submitForm()`, and a FormSheet `saveProfile(values)`. Both end in `onSaved(profileId)`.
 */
export function useProfileForm({ profile, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { getDeviceLocale } = useServices();
  const profileCount = useSelector(selectProfiles).length;

  const schema = useMemo(() => createProfileSchema(formatter), [formatter]);
  const initialProfile = profile ?? {
    ...PROFILE_DEFAULTS,
    currency: getRegionCurrency(getDeviceLocale()),
    isDefault: profileCount === 0,
  };
  const form = useForm({
    mode: 'onTouched',
    resolver: yupResolver(schema),
    defaultValues: toProfileFormValues(initialProfile, formatter),
  });

  const [saveProfile, isSaving] = useAsyncAction(async values => {
    const fields = toProfileFields(values);
    if (profile) {
      await dispatch(
        updateProfile({ profileId: profile.id, changes: fields }),
      ).unwrap();
      dispatch(deleteUnusedLogos());
      onSaved(profile.id);
    } else {
      const { profileId } = await dispatch(createProfile(fields)).unwrap();
      onSaved(profileId);
    }
  });

  // An invalid field that already has the focus is not scrolled back into view.
  const submitForm = form.handleSubmit(saveProfile, () =>
    showErrorToast(t('profiles.edit.invalid')),
  );

  return { form, submitForm, saveProfile, isSaving };
}
