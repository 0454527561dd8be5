export const SHEET_NAMES = {
  DISCOUNT: 'discount',
  ITEM_EDITOR: 'itemEditor',
  LIST_MENU: 'listMenu',
  PAST_ITEMS: 'pastItems',
  SECTION_EDITOR: 'sectionEditor',
  SECTION_MENU: 'sectionMenu',
  TAX: 'tax',
  UNPRICED_ITEMS: 'unpricedItems',
};
