import { useServices } from '../../contexts/ServicesContext';
import LogoImage from '../proposal/LogoImage';

export default function ProfileLogo({ profile: { name, logoUri }, size }) {
  const { logoStorage } = useServices();

  return (
    <LogoImage
      uri={logoUri && logoStorage.getLogoUri(logoUri)}
      name={name}
      size={size}
    />
  );
}
