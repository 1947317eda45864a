import type {
  FileExchange,
  FileExchangeResult,
  OutgoingFile,
} from '../../../src/services/fileExchange';

const ACCEPTED_EXTENSIONS = { csv: '.csv,.tsv,.txt', backup: '.json' };

async function downloadFile({
  name,
  mimeType,
  text,
}: OutgoingFile): Promise<FileExchangeResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}

export const browserFiles: FileExchange = {
  maxShareLength: Infinity,
  shareFile: downloadFile,
  saveFile: downloadFile,
  pickFile: kind =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_EXTENSIONS[kind];
      input.hidden = true;
      function finishPicking(): void {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readText: () => file.text(),
              }
            : null,
        );
      }
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      document.body.append(input);
      input.click();
    }),
};
