import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import Hammer from 'lucide-react-native/icons/hammer';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { useTranslation } from 'react-i18next';
import ListRow from '../layout/ListRow';

const BUILT_IN_ICONS = {
  website: Globe,
  brandDesign: PenTool,
  consulting: BriefcaseBusiness,
  marketingRetainer: Megaphone,
  photography: Camera,
  renovation: Hammer,
};

export default function TemplateRow({ template, ...rowProps }) {
  const { t } = useTranslation();
  const { id, isBuiltIn, name, summary, content } = template;
  const itemCountText = t('library.lineItems.count', {
    count: content.lineItems.length,
  });
  return (
    <ListRow
      icon={isBuiltIn ? BUILT_IN_ICONS[id] : LayoutTemplate}
      title={name}
      subtitle={isBuiltIn ? summary : `${itemCountText} · ${content.currency}`}
      {...rowProps}
    />
  );
}
