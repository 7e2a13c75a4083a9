import useFormatters from '../../../hooks/useFormatters';

/** Returns a formatter of `[lowestKurus, highestKurus]`. Equal prices are shown once. */
const useFormatPriceRange = () => {
  const { formatKurus } = useFormatters();
  return range => [...new Set(range)].map(formatKurus).join(' – ');
};

export default useFormatPriceRange;
