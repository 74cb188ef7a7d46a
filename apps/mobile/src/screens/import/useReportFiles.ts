import { IMPORT_LIMITS } from '@venula/domain';
import { useEffect, useRef, useState } from 'react';
import type { PhotoResult, PickedFile } from '../../ports';
import { useServices } from '../../ports/ServicesProvider';

export interface ReportFiles {
  /** One for each page, in order. */
  photos: PickedFile[];
  pickerFailure: 'permissionDenied' | 'error' | null;
  /** A picker is open, or its photos are being converted. */
  isPicking: boolean;
  takePhoto: () => void;
  pickPhotos: () => void;
  retakePhoto: (photo: PickedFile) => void;
  removePhoto: (photo: PickedFile) => void;
  /** Resolves to null if nothing was picked. */
  pickPdf: () => Promise<PickedFile | null>;
}

/** Picks the pages of a report. Every picked file is deleted when the screen closes. */
export function useReportFiles(): ReportFiles {
  const { photoPicker, fileSystem } = useServices();
  const [photos, setPhotos] = useState<PickedFile[]>([]);
  const [pickerFailure, setPickerFailure] = useState<ReportFiles['pickerFailure']>(null);
  const [isPicking, setIsPicking] = useState(false);
  const pickedFilesRef = useRef<PickedFile[]>([]);
  const isPickingRef = useRef(false);
  const isClosedRef = useRef(false);

  useEffect(() => {
    const pickedFiles = pickedFilesRef.current;
    isClosedRef.current = false;
    return () => {
      isClosedRef.current = true;
      void fileSystem.deleteFiles(pickedFiles.splice(0));
    };
  }, [fileSystem]);

  /** Resolves to no files if the user cancels, the picker fails or the screen has closed. */
  async function runPicker(pick: () => Promise<PhotoResult>): Promise<PickedFile[]> {
    if (isPickingRef.current) return [];
    isPickingRef.current = true;
    setIsPicking(true);
    const result = await pick().catch(() => ({ status: 'error' }) as const);
    isPickingRef.current = false;
    setIsPicking(false);
    const { status } = result;
    setPickerFailure(status === 'error' || status === 'permissionDenied' ? status : null);

    if (result.status !== 'picked') return [];
    if (isClosedRef.current) return fileSystem.deleteFiles(result.files).then(() => []);
    pickedFilesRef.current.push(...result.files);
    return result.files;
  }

  async function addPhotos(pick: () => Promise<PhotoResult>): Promise<void> {
    const files = await runPicker(pick);
    setPhotos((current) => [...current, ...files]);
  }

  async function replacePhoto(photo: PickedFile): Promise<void> {
    const [file = photo] = await runPicker(photoPicker.takePhoto);
    setPhotos((current) => current.map((other) => (other === photo ? file : other)));
  }

  async function pickPdf(): Promise<PickedFile | null> {
    const [pdf = null] = await runPicker(async () => {
      const file = await fileSystem.pickDocument('pdf');
      return file === null ? { status: 'cancelled' } : { status: 'picked', files: [file] };
    });
    return pdf;
  }

  const remainingPageCount = IMPORT_LIMITS.maxOcrPageCount - photos.length;
  return {
    photos,
    pickerFailure,
    isPicking,
    takePhoto: () => void addPhotos(photoPicker.takePhoto),
    pickPhotos: () => void addPhotos(() => photoPicker.pickPhotos(remainingPageCount)),
    retakePhoto: (photo) => void replacePhoto(photo),
    removePhoto: (photo) => setPhotos((current) => current.filter((other) => other !== photo)),
    pickPdf,
  };
}
