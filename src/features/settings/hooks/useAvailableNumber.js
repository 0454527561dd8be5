import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { previewNextNumber } from '../../../store/slices/settingsSlice';

/**
 * Returns the `number` that these settings would issue, and whether it
 * `skipsIssuedNumbers`. The previous result stays until the next query settles;
 * without `nextNumber`, or when the query fails, the result is null.
 */
export function useAvailableNumber({ numberPrefix, nextNumber }) {
  const dispatch = useDispatch();
  const [availableNumber, setAvailableNumber] = useState(null);

  useEffect(() => {
    if (!nextNumber) return;
    // Transactions settle in order, so the last result is for the latest input.
    dispatch(previewNextNumber({ numberPrefix, nextNumber }))
      .unwrap()
      .then(({ number, sequenceNumber }) =>
        setAvailableNumber({
          number,
          skipsIssuedNumbers: sequenceNumber > nextNumber,
        }),
      )
      .catch(() => setAvailableNumber(null));
  }, [dispatch, numberPrefix, nextNumber]);

  return nextNumber ? availableNumber : null;
}
