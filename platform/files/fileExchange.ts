import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { once } from 'es-toolkit/function/once';
import { Platform, Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { InvalidFileError } from '../../src/domain/invalidFileError';
import type {
  FileExchange,
  OutgoingFile,
} from '../../src/services/fileExchange';

/** Android copies shared UTF-16 text several times into a 1 MB Binder buffer. */
const MAX_ANDROID_SHARE_LENGTH = 50_000;

// Document providers disagree on the MIME types of both formats.
const ANDROID_FILE_TYPES = {
  csv: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
  backup: ['application/json', 'text/plain', 'application/octet-stream'],
};
/** CSV, TSV and JSON all conform to this type identifier. */
const IOS_FILE_TYPE = 'public.text';

const UNKNOWN_ENCODING_MESSAGE =
  'Leeway could not read the text in this file. If it comes from a spreadsheet, save it as “CSV UTF-8” and try again.';

const isIos = Platform.OS === 'ios';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function withTemporaryFile<Result>(
  { name, text }: OutgoingFile,
  consumeFile: (uri: string) => Promise<Result>,
): Promise<Result> {
  const filePath = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(filePath, text);
  try {
    return await consumeFile(encodeURI(`file://${filePath}`));
  } finally {
    await FileSystem.unlink(filePath);
  }
}

async function readPickedFile(uri: string): Promise<string> {
  try {
    return await FileSystem.readFile(uri);
  } catch (error) {
    // iOS rejects bytes that it cannot decode. Android substitutes U+FFFD.
    throw isIos ? new InvalidFileError(UNKNOWN_ENCODING_MESSAGE) : error;
  } finally {
    // On iOS `uri` is a temporary copy. On Android it is the user's document.
    if (isIos) {
      await FileSystem.unlink(uri);
    }
  }
}

export const fileExchange: FileExchange = {
  maxShareLength: isIos ? Infinity : MAX_ANDROID_SHARE_LENGTH,
  async shareFile(file) {
    const { action } = isIos
      ? await withTemporaryFile(file, url => Share.share({ url }))
      : await Share.share({ title: file.name, message: file.text });
    return action === Share.sharedAction ? 'completed' : 'cancelled';
  },
  async saveFile(file) {
    const documents = await withTemporaryFile(file, uri =>
      saveDocuments({
        sourceUris: [uri],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }).catch(ignoreCancellation),
    );
    if (documents?.[0].error) {
      throw new Error(`Cannot write ${file.name}: ${documents[0].error}`);
    }
    return documents ? 'completed' : 'cancelled';
  },
  async pickFile(kind) {
    const documents = await pick({
      mode: 'import',
      type: isIos ? IOS_FILE_TYPE : ANDROID_FILE_TYPES[kind],
    }).catch(ignoreCancellation);
    if (!documents) {
      return null;
    }
    const [{ name, size, uri }] = documents;
    return {
      name: name ?? 'Selected file',
      sizeBytes: size,
      readText: once(() => readPickedFile(uri)),
    };
  },
};
