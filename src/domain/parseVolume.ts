import { isVolumeInRange } from './boxVolume';

export type VolumeErrorCode = 'empty' | 'notDecimal' | 'outOfRange';
export type ParsedVolume = { volumeIn3: number } | { errorCode: VolumeErrorCode };

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** `1,000` is one thousand in some regions and one in others. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Arabic, Persian, Devanagari, Bengali, Burmese and full-width keypads, each from 0 to 9. */
const REGIONAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯၀၁၂၃၄၅၆၇၈၉０１２３４５６７８９';
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function convertToAscii(character: string): string {
  if (character === ARABIC_DECIMAL_SEPARATOR) return '.';
  const digitIndex = REGIONAL_DIGITS.indexOf(character);
  return digitIndex === -1 ? character : String(digitIndex % 10);
}

function parseDecimal(text: string, isInRange: (volumeIn3: number) => boolean): ParsedVolume {
  const asciiText = Array.from(text.trim(), convertToAscii).join('');
  if (asciiText === '') return { errorCode: 'empty' };
  if (!DECIMAL_PATTERN.test(asciiText) || AMBIGUOUS_COMMA_PATTERN.test(asciiText)) {
    return { errorCode: 'notDecimal' };
  }
  const volumeIn3 = Number(asciiText.replace(',', '.'));
  return isInRange(volumeIn3) ? { volumeIn3 } : { errorCode: 'outOfRange' };
}

/** Reads a box volume from any region's decimal keypad. No character is ever dropped. */
export function parseVolume(text: string): ParsedVolume {
  return parseDecimal(text, isVolumeInRange);
}

/** Like `parseVolume`, except that empty text and 0 mean no ring. */
export function parseRingVolume(text: string): ParsedVolume {
  if (text.trim() === '') return { volumeIn3: 0 };
  return parseDecimal(text, (volumeIn3) => volumeIn3 === 0 || isVolumeInRange(volumeIn3));
}
