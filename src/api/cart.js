export const useCartLineCount = () => 0;
