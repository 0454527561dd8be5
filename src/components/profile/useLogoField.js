import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';

/**
 * A picked logo stays a temporary file until the profile is saved. `pickStatus`
 * is null, 'pending', 'failed' or the status that `pickLogo` returned.
 */
export function useLogoField(control) {
  const { logoPicker, logoStorage } = useServices();
  const { field: storedLogo } = useController({ control, name: 'logoUri' });
  const { field: pickedLogo } = useController({
    control,
    name: 'pickedLogoUri',
  });
  const [pickStatus, setPickStatus] = useState(null);

  async function pickLogo() {
    setPickStatus('pending');
    try {
      const { status, uri } = await logoPicker.pickLogo();
      if (status === 'picked') pickedLogo.onChange(uri);
      setPickStatus(status);
    } catch {
      setPickStatus('failed');
    }
  }

  function removeLogo() {
    storedLogo.onChange(null);
    pickedLogo.onChange(null);
    setPickStatus(null);
  }

  const storedUri =
    storedLogo.value && logoStorage.getLogoUri(storedLogo.value);
  return {
    previewUri: pickedLogo.value ?? storedUri,
    pickStatus,
    pickLogo,
    removeLogo,
  };
}
