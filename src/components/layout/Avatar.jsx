import AppText from '../text/AppText';
import Tile from './Tile';

const TEXT_VARIANTS = { md: 'label', lg: 'heading', xl: 'title' };

function extractInitials(name) {
  return name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 'md' }) {
  return (
    <Tile size={size} color="accentContainer">
      <AppText
        variant={TEXT_VARIANTS[size]}
        color="onAccentContainer"
        allowFontScaling={false}
      >
        {extractInitials(name ?? '') || '–'}
      </AppText>
    </Tile>
  );
}
