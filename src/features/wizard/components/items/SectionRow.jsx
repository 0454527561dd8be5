import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppPressable from '../../../../components/buttons/AppPressable';
import SectionLabel from '../../../../components/layout/SectionLabel';
import AppText from '../../../../components/text/AppText';
import Icon from '../../../../components/text/Icon';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  selectSection,
  selectSectionSubtotal,
} from '../../../../store/selectors/itemSelectors';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useDraftField } from '../../hooks/useDraftField';
import { SHEET_NAMES } from './sheetNames';

function SectionRow({ sectionId, isEmpty, onAddItem, onOpenSheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const section = useSelector(state => selectSection(state, sectionId));
  const subtotal = useSelector(state =>
    selectSectionSubtotal(state, sectionId),
  );
  const currency = useDraftField('currency');
  const subtotalText =
    subtotal !== null && formatter.formatMoney(subtotal, currency);

  return (
    <>
      <AppPressable
        aria-label={[section.title, subtotalText].filter(Boolean).join(', ')}
        accessibilityHint={t('common.moreActions')}
        onPress={() => onOpenSheet(SHEET_NAMES.SECTION_MENU, { section })}
        style={styles.heading}
      >
        <SectionLabel
          title={section.title}
          value={subtotalText}
          style={styles.label}
        />
        <Icon icon={Ellipsis} size="sm" color="onSurfaceVariant" />
      </AppPressable>
      {isEmpty && (
        <AppPressable
          aria-label={t('items.section.empty')}
          onPress={() => onAddItem({ sectionId })}
          style={styles.placeholder}
        >
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('items.section.empty')}
          </AppText>
        </AppPressable>
      )}
    </>
  );
}

export default memo(SectionRow);

const useStyles = createThemedStyles(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  label: { flex: 1, paddingTop: 0 },
  placeholder: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.card,
  },
}));
