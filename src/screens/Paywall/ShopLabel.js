/** On a phone the store is the real one, and needs no label. */
export const ShopLabel = () => null;
