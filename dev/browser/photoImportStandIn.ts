import type {IPhotoImportService} from '../../services/photoImport';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

const readBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export const photoImportStandIn: IPhotoImportService = {
  pickPhoto: async () => {
    const file = await chooseFile();
    return file
      ? {
          byteCount: file.size,
          readBase64: () => readBase64(file),
          release: async () => {},
        }
      : null;
  },
};
