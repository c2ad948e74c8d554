import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraPreviewProps } from '@/lib/device/photo-adapters';
import type { PermissionStatus } from '@/lib/device/types';

const PERMISSION_STATUSES = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
} as const;

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return PERMISSION_STATUSES[state];
}

async function requestPermission(): Promise<PermissionStatus> {
  try {
    closeStream(await openStream());
    return 'granted';
  } catch {
    return 'denied';
  }
}

function WebcamPreview({ ref, onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = openStream();
    streamPromise.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void streamPromise.then(closeStream, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('takePhoto was called after the preview unmounted');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob());
    },
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const camera: CameraAdapter = { getPermission, requestPermission, Preview: WebcamPreview };
