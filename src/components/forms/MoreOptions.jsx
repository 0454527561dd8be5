import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useImperativeHandle, useState } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListRow from '../layout/ListRow';
import Icon from '../text/Icon';

/** Opens by itself, and stays open, while one of `fieldNames` has an error. `ref` has `expand()`. */
export default function MoreOptions({
  ref,
  control,
  fieldNames,
  summary,
  isInitiallyExpanded = false,
  children,
}) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  useImperativeHandle(ref, () => ({ expand: () => setIsExpanded(true) }), []);
  if (!isExpanded && fieldNames.some(name => get(errors, name))) {
    setIsExpanded(true);
  }

  return (
    <>
      <ListRow
        aria-label={t('common.moreOptions')}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        title={t('common.moreOptions')}
        subtitle={summary}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
