import { useState } from 'react';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import { DEFAULT_PRICING } from './pricingForm';
import ResultStep from './ResultStep';

/** The server stores no preview, so its rows and their corrections live in this screen. */
const StockImportScreen = () => {
  const [preview, setPreview] = useState(null);
  const [pricing, setPricing] = useState(DEFAULT_PRICING);
  const [result, setResult] = useState(null);

  const handlePublished = (newResult, remainingRows) => {
    setResult(newResult);
    setPreview({ ...preview, rows: remainingRows });
  };

  if (preview === null) {
    return <FileStep onRead={setPreview} />;
  }
  if (result) {
    return (
      <ResultStep
        result={result}
        remainingRows={preview.rows}
        onResume={() => setResult(null)}
      />
    );
  }
  return (
    <PreviewStep
      preview={preview}
      onPreviewChange={setPreview}
      pricing={pricing}
      onPricingChange={setPricing}
      onPublished={handlePublished}
    />
  );
};

export default StockImportScreen;
