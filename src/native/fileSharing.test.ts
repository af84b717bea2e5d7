import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { name: 'class.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };

describe('fileSharing', () => {
  it('shares the file from the cache directory', async () => {
    await fileSharing.shareFile(FILE);

    expect(writeFile).toHaveBeenCalledWith('/cache/class.ics', FILE.content, 'utf8');
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/class.ics', type: 'text/calendar' }),
    );
  });

  it('resolves when the user dismisses the share sheet', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
    });

    await expect(fileSharing.shareFile(FILE)).resolves.toBeUndefined();
  });

  it('rejects when the file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileSharing.shareFile(FILE)).rejects.toThrow('ENOSPC');
  });
});
