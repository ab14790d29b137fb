/** A microphone and a camera that capture the fixture which is selected in the control panel. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../src/domain/ai/crop';
import type { AudioRecorder } from '../../../src/platform/AudioRecorder';
import type { Permissions } from '../../../src/platform/Permissions';
import type { PhotoPicker } from '../../../src/platform/PhotoPicker';
import {
  encodeFixtureLabel,
  FAULT_NAMES,
  type FixtureName,
  RECEIPT_FIXTURES,
  type ReceiptFixture,
  VOICE_FIXTURES,
} from '../../providers/ai/fixtures';
import { Choice, ControlGroup, createPreviewSetting, Toggle } from '../controls';

const PHOTO_SIZE = { width: 1500, height: 2000 };
const LEVEL_INTERVAL_MS = 100;

const isAllowed = {
  camera: createPreviewSetting('isCameraAllowed', true),
  microphone: createPreviewSetting('isMicrophoneAllowed', true),
};
const voiceFixture = createPreviewSetting<FixtureName>('voiceFixture', 'lunch');
const receiptFixture = createPreviewSetting<FixtureName>('receiptFixture', 'supermarket');

export const permissions: Permissions = {
  requestPermission: async name => isAllowed[name].getValue(),
};

let levelTimerId: number | undefined;

export const audioRecorder: AudioRecorder = {
  async startRecording(onLevel) {
    levelTimerId = window.setInterval(() => onLevel(Math.random()), LEVEL_INTERVAL_MS);
  },
  async stopRecording() {
    window.clearInterval(levelTimerId);
    return encodeFixtureLabel(voiceFixture.getValue());
  },
};

/** Returns a JPEG data URI. */
function drawImage(size: Size, draw: (context: CanvasRenderingContext2D) => void): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext returned null');
  }
  draw(context);
  return canvas.toDataURL('image/jpeg', 0.8);
}

function drawReceipt(context: CanvasRenderingContext2D): void {
  const fixtureByName: Partial<Record<FixtureName, ReceiptFixture>> = RECEIPT_FIXTURES;
  const { lines } = fixtureByName[receiptFixture.getValue()] ?? RECEIPT_FIXTURES.supermarket;
  context.fillStyle = '#6b5a4a';
  context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  context.fillStyle = '#f7f4ec';
  context.fillRect(280, 200, 940, 1600);
  context.fillStyle = '#2b2b2b';
  context.font = '64px Roboto';
  lines.forEach(([leftText, rightText], lineIndex) => {
    const y = 440 + lineIndex * 140;
    context.textAlign = 'left';
    context.fillText(leftText, 370, y);
    context.textAlign = 'right';
    context.fillText(rightText, 1130, y);
  });
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => ({ ...PHOTO_SIZE, uri: drawImage(PHOTO_SIZE, drawReceipt) }),
  async cropPhoto({ uri }, { offset, size, outputSize }) {
    const photo = await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(photo, offset.x, offset.y, size.width, size.height);
    const croppedUri = drawImage(outputSize, context =>
      context.drawImage(bitmap, 0, 0, outputSize.width, outputSize.height),
    );
    const jpeg = fromBase64(croppedUri.slice(croppedUri.indexOf(',') + 1));
    // Decoders ignore the bytes after the end of a JPEG.
    return new Uint8Array([...jpeg, ...encodeFixtureLabel(receiptFixture.getValue())]);
  },
};

function listOptions(fixtures: object): FixtureName[] {
  return [...(Object.keys(fixtures) as FixtureName[]), ...FAULT_NAMES];
}

export function CaptureControls() {
  return (
    <ControlGroup title="Microphone and camera">
      <Toggle label="Microphone allowed" setting={isAllowed.microphone} />
      <Choice label="Speech" options={listOptions(VOICE_FIXTURES)} setting={voiceFixture} />
      <Toggle label="Camera allowed" setting={isAllowed.camera} />
      <Choice label="Receipt" options={listOptions(RECEIPT_FIXTURES)} setting={receiptFixture} />
    </ControlGroup>
  );
}
