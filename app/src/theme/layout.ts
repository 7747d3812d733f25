/** The padding of a page's scrolling content. Pass it as a FlashList's `contentContainerStyle`. */
export const PAGE_CONTENT_STYLE = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 32 };
