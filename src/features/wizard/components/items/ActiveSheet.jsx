import { useUndoableDelete } from '../../hooks/items/useUndoableDelete';
import PastItemsSheet from '../library/PastItemsSheet';
import DiscountSheet from './DiscountSheet';
import ItemEditorSheet from './ItemEditorSheet';
import ListMenuSheet from './ListMenuSheet';
import SectionEditorSheet from './SectionEditorSheet';
import SectionMenuSheet from './SectionMenuSheet';
import { SHEET_NAMES } from './sheetNames';
import TaxSheet from './TaxSheet';
import UnpricedItemsSheet from './UnpricedItemsSheet';

const SHEETS_BY_NAME = {
  [SHEET_NAMES.DISCOUNT]: DiscountSheet,
  [SHEET_NAMES.ITEM_EDITOR]: ItemEditorSheet,
  [SHEET_NAMES.LIST_MENU]: ListMenuSheet,
  [SHEET_NAMES.PAST_ITEMS]: PastItemsSheet,
  [SHEET_NAMES.SECTION_EDITOR]: SectionEditorSheet,
  [SHEET_NAMES.SECTION_MENU]: SectionMenuSheet,
  [SHEET_NAMES.TAX]: TaxSheet,
  [SHEET_NAMES.UNPRICED_ITEMS]: UnpricedItemsSheet,
};

/** Renders `sheet`, which is `{ name, props }` or null. Deletion lives here because its Undo outlasts the sheet. */
export default function ActiveSheet({ sheet, ...handlers }) {
  const { deleteLineItem, deleteSection } = useUndoableDelete();
  if (!sheet) return null;

  const SheetComponent = SHEETS_BY_NAME[sheet.name];
  return (
    <SheetComponent
      onDeleteLineItem={deleteLineItem}
      onDeleteSection={deleteSection}
      {...handlers}
      {...sheet.props}
    />
  );
}
