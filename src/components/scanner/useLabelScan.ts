import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { findIdentifiers, type IdentifierKind } from '@/domain/labelScan';
import { usePlatform } from '@/hooks/usePlatform';

// Longer than the camera's repeat interval, so that every barcode in view is reported first.
const BARCODE_DEBOUNCE_MS = 600;

/** Resolves to null when the user cancels. */
type GetImageUri = () => Promise<string | null>;

type ScanError = 'no_match' | 'recognition_failed';

interface LabelScan {
  /** Empty unless several identifiers fit and the user has to choose. */
  candidates: string[];
  error: ScanError | null;
  isRecognizing: boolean;
  addBarcode: (data: string) => void;
  recognizeImage: (getImageUri: GetImageUri) => void;
  clearCandidates: () => void;
}

export function useLabelScan(kind: IdentifierKind, onMatch: (value: string) => void): LabelScan {
  const { scanner, playHaptic } = usePlatform();
  const [barcodeValues, setBarcodeValues] = useState<string[]>([]);
  const [candidates, setCandidates] = useState<string[]>([]);
  const [error, setError] = useState<ScanError | null>(null);

  const recognition = useMutation({
    mutationFn: async (getImageUri: GetImageUri) => {
      const imageUri = await getImageUri();
      return imageUri === null
        ? null
        : findIdentifiers(kind, await scanner.recognizeText(imageUri));
    },
  });

  function showError(scanError: ScanError): void {
    playHaptic('error');
    setError(scanError);
  }

  function handleValues(values: string[]): void {
    const [firstValue] = values;
    setBarcodeValues([]);
    if (firstValue === undefined) return showError('no_match');
    playHaptic('success');
    setError(null);
    if (values.length === 1) onMatch(firstValue);
    else setCandidates(values);
  }

  const handleBarcodeValues = useEffectEvent(handleValues);
  useEffect(() => {
    if (barcodeValues.length === 0) return;
    const timer = setTimeout(() => handleBarcodeValues(barcodeValues), BARCODE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [barcodeValues]);

  function addBarcode(data: string): void {
    setBarcodeValues((values) => {
      const newValues = findIdentifiers(kind, [data]).filter((value) => !values.includes(value));
      return newValues.length === 0 ? values : [...values, ...newValues];
    });
  }

  function recognizeImage(getImageUri: GetImageUri): void {
    setError(null);
    recognition.mutate(getImageUri, {
      onSuccess: (values) => values && handleValues(values),
      onError: () => showError('recognition_failed'),
    });
  }

  return {
    candidates,
    error,
    isRecognizing: recognition.isPending,
    addBarcode,
    recognizeImage,
    clearCandidates: () => setCandidates([]),
  };
}
