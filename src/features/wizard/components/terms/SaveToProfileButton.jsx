import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/buttons/Button';
import { multilineTextSchema } from '../../../../domain/schemas/textSchemas';
import { SPACING } from '../../../../theme/metrics';
import { useProfileDefault } from '../../hooks/terms/useProfileDefault';
import { useDraftField } from '../../hooks/useDraftField';

/** Offers to copy the text of `draftField` to the sender's `profileField`, while the two differ. */
export default function SaveToProfileButton({ draftField, profileField }) {
  const { t } = useTranslation();
  const text = useDraftField(draftField)?.trim();
  const [defaultText, saveDefaultText] = useProfileDefault(profileField);
  if (!text || text === defaultText || !multilineTextSchema.isValidSync(text))
    return null;

  const label = t('wizard.terms.saveToProfile');
  return (
    <Button
      variant="text"
      icon={BookmarkPlus}
      label={label}
      aria-label={`${label}, ${t(`proposal.fields.${draftField}`)}`}
      onPress={() => saveDefaultText(text)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The margins cancel the button's padding, which aligns it with the field above.
  button: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xs,
    marginLeft: -SPACING.sm,
  },
});
