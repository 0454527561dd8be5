import { TONES } from '../../theme/colors';
import Icon from '../text/Icon';
import Tile from './Tile';

export default function IconTile({ icon, size = 'sm', tone = 'accent' }) {
  const { foreground, background } = TONES[tone];
  return (
    <Tile size={size} color={background}>
      <Icon icon={icon} size={size} color={foreground} />
    </Tile>
  );
}
