import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import {
  loadSettings,
  selectSettings,
} from '../../../store/slices/settingsSlice';
import { useAvailableNumber } from '../hooks/useAvailableNumber';
import NumberingSheet from './NumberingSheet';

export default function NumberingGroup() {
  const { t } = useTranslation();
  const settings = useSelector(selectSettings);
  const availableNumber = useAvailableNumber(settings);
  const [isEditing, setIsEditing] = useState(false);
  // Issuing a number advances `nextNumber` in the database, but not in the slice.
  useThunkQuery(loadSettings);

  return (
    <>
      <ListGroup title={t('settings.numbering.title')}>
        <ListRow
          icon={Tag}
          title={t('settings.numbering.prefix')}
          value={settings.numberPrefix || t('settings.numbering.noPrefix')}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          icon={Hash}
          title={t('settings.numbering.nextNumber')}
          value={availableNumber?.number}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && <NumberingSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
