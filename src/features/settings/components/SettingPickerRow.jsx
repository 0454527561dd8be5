import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import PickerSheet from '../../../components/forms/PickerSheet';
import ListRow from '../../../components/layout/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  savePreferences,
  selectSettings,
} from '../../../store/slices/settingsSlice';

/** Saves the chosen option as the setting `settingName`. */
export default function SettingPickerRow({
  settingName,
  icon,
  title,
  valueLabel,
  options,
}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [saveValue] = useAsyncAction(value =>
    dispatch(savePreferences({ [settingName]: value })).unwrap(),
  );

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueLabel}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        title={title}
        options={options}
        value={settings[settingName]}
        onSelect={saveValue}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
