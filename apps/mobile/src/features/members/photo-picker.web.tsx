import { PHOTO } from '@clubmatch/domain/joining';
import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useRef, useState, type KeyboardEvent, type PointerEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { touchTarget, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import type * as Phone from './photo-picker';

const SIDE = PHOTO.side * 2;
const SHOWN_SIDE = 260;
const MOST_ZOOM = 4;
const arrows: Record<string, [number, number]> = {
  ArrowLeft: [-10, 0],
  ArrowRight: [10, 0],
  ArrowUp: [0, -10],
  ArrowDown: [0, 10],
};

export const usePhotoPicker: typeof Phone.usePhotoPicker = (onPicked) => {
  const { t } = useTranslation();
  const [image, setImage] = useState<ImageBitmap>();

  async function pick() {
    const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0]?.file;
    if (!file) return;
    await createImageBitmap(file).then(setImage, () =>
      toast(t('refusals.photo_unreadable'), 'danger'),
    );
  }
  function finish(jpeg?: string) {
    setImage(undefined);
    if (jpeg) onPicked(jpeg);
  }

  return { pick, cropper: image && <Cropper image={image} onDone={finish} /> };
};

/** A square of the image, by its centre. */
type Crop = { x: number; y: number; zoom: number };

function Cropper({ image, onDone }: { image: ImageBitmap; onDone: (jpeg?: string) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = image;
  const [canvas, setCanvas] = useState<HTMLCanvasElement | null>(null);
  const [crop, setCrop] = useState<Crop>({ x: width / 2, y: height / 2, zoom: 1 });
  const finger = useRef({ x: 0, y: 0 });
  const sideAt = (zoom: number) => Math.min(width, height) / zoom;
  const side = sideAt(crop.zoom);

  useEffect(() => {
    const pen = canvas?.getContext('2d');
    if (!pen) return;
    // A JPEG has no transparency, and would turn it black.
    Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(
      0,
      0,
      SIDE,
      SIDE,
    );
    pen.drawImage(image, crop.x - side / 2, crop.y - side / 2, side, side, 0, 0, SIDE, SIDE);
  }, [canvas, image, crop, side]);

  function inside({ x, y, zoom }: Crop): Crop {
    const half = sideAt(zoom) / 2;
    const within = (value: number, size: number) => Math.min(Math.max(value, half), size - half);
    return { x: within(x, width), y: within(y, height), zoom };
  }
  function shift(right: number, down: number) {
    const scale = side / SHOWN_SIDE;
    setCrop(({ x, y, zoom }) => inside({ x: x - right * scale, y: y - down * scale, zoom }));
  }
  function follow({ type, currentTarget, pointerId, clientX: x, clientY: y }: PointerEvent) {
    if (type === 'pointerdown') currentTarget.setPointerCapture(pointerId);
    else if (currentTarget.hasPointerCapture(pointerId))
      shift(x - finger.current.x, y - finger.current.y);
    finger.current = { x, y };
  }
  function nudge(event: KeyboardEvent) {
    const step = arrows[event.key];
    if (!step) return;
    event.preventDefault();
    shift(...step);
  }
  const accept = () => onDone(canvas?.toDataURL('image/jpeg', 0.9).split(',')[1]);

  return (
    <Sheet
      title={t('members.photo.crop')}
      onClose={() => onDone()}
      footer={<Button label={t('members.photo.use')} onPress={accept} />}
    >
      <canvas
        ref={setCanvas}
        role="img"
        aria-label={t('members.photo.drag')}
        tabIndex={0}
        width={SIDE}
        height={SIDE}
        onPointerDown={follow}
        onPointerMove={follow}
        onKeyDown={nudge}
        style={{
          width: SHOWN_SIDE,
          alignSelf: 'center',
          borderRadius: '50%',
          touchAction: 'none',
          cursor: 'grab',
        }}
      />
      <Field label={t('members.photo.zoom')} hint={t('members.photo.drag')}>
        <input
          type="range"
          aria-label={t('members.photo.zoom')}
          min={1}
          max={MOST_ZOOM}
          step={0.05}
          value={crop.zoom}
          onChange={(event) => setCrop(inside({ ...crop, zoom: event.target.valueAsNumber }))}
          style={{ height: touchTarget, accentColor: colors.primary }}
        />
      </Field>
    </Sheet>
  );
}
