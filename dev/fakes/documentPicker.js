import { chooseFile } from './chooseFile';

export const documentPicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.txt,.xlsx');
    return file && { name: file.name, size: file.size, formPart: file };
  },
};
