import { forceLeftToRight } from './textFormat';

describe('forceLeftToRight', () => {
  it('prefixes U+200E to a sentence that starts with an Arabic name', () => {
    expect(forceLeftToRight('نور booked Yin.')).toBe('\u200eنور booked Yin.');
  });
});
