import { act } from 'react';
import { create } from 'react-test-renderer';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import * as native from './support/native-camera';

const { cameraProvider, setAppState, visionCamera } = native;
const loadModels = vi.fn(async () => ({ interpreters: {}, mutex: native.createSynchronizable(null) }));
/** Reports its inputs, so that a test sees what reached the pipeline. */
const analyzeFrame = vi.fn((state, { fieldOfViewDegrees }, control) => ({
  next: () => ({ done: true, value: { frameCount: ++state.frameCount, fieldOfViewDegrees, control } }),
}));
const FRONT_OPTICS = { focalLengthMm: 2, sensorWidthMm: 4, sensorHeightMm: 3 };

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
vi.doMock('react-native', () => native.reactNative);
vi.doMock('react-native-vision-camera', () => visionCamera);
vi.doMock('react-native-worklets', () => ({
  createSynchronizable: native.createSynchronizable,
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
vi.doMock('@lintel/vision', async importOriginal => ({
  ...(await importOriginal()),
  createPipelineState: () => ({ frameCount: 0 }),
  analyzeFrame,
}));
vi.doMock('../../src/platform/android/camera/load-models', () => ({ loadModels }));
vi.doMock('../../src/platform/android/specs/NativeKioskDevice', () => ({
  default: { getCameraOptics: isFrontLens => (isFrontLens ? FRONT_OPTICS : null) },
}));

const { cameraAdapter } = await import('../../src/platform/android/camera/camera-adapter');

beforeEach(() => {
  vi.resetAllMocks();
  setAppState('active');
});

describe('CameraView', () => {
  const onAnalysis = vi.fn();
  const onFailure = vi.fn();
  const control = { sequence: 1 };
  const defaults = { lens: 'front', isActive: true, minFrameIntervalMs: 0, control, onAnalysis, onFailure };
  const getLastAnalysis = () => onAnalysis.mock.lastCall[0];
  let renderer;

  function renderViews(...overrides) {
    const views = overrides.map((props, index) => (
      <cameraAdapter.CameraView key={index} {...defaults} {...props} />
    ));
    return act(async () => renderer.update(views));
  }

  function deliverFrame(session = cameraProvider.session) {
    const frame = native.createFrame({ width: 4, height: 3, bytesPerRow: 16, pixels: [] });
    if (session.isActive) session.outputs[0].onFrame?.(frame);
    return frame;
  }

  beforeEach(async () => {
    delete globalThis.lintelRuntimeState;
    cameraProvider.bindCount = 0;
    renderer = await act(async () => create(null, { unstable_isConcurrent: true }));
  });

  afterEach(async () => {
    await renderViews();
    vi.useRealTimers();
  });

  test('a new control and callback take effect with the same session and worklet', async () => {
    await renderViews({ onAnalysis: vi.fn() });
    const { onFrame } = cameraProvider.session.outputs[0];
    await renderViews({ control: { sequence: 2 } });
    deliverFrame();

    expect(getLastAnalysis().control).toEqual({ sequence: 2 });
    expect(cameraProvider.bindCount).toBe(1);
    expect(cameraProvider.session.outputs[0].onFrame).toBe(onFrame);
  });

  test('a lens change brings its field of view and keeps the pipeline state', async () => {
    await renderViews({});
    deliverFrame();
    expect(getLastAnalysis()).toMatchObject({ frameCount: 1, fieldOfViewDegrees: 90 });
    await renderViews({ lens: 'back' });
    deliverFrame();
    expect(cameraProvider.session.device).toBe('back');
    expect(getLastAnalysis()).toMatchObject({ frameCount: 2, fieldOfViewDegrees: null });
  });

  test('the camera pauses while inactive or in the background, and resumes', async () => {
    await renderViews({});
    await renderViews({ isActive: false });
    expect(cameraProvider.session.isActive).toBe(false);
    await renderViews({});
    await act(async () => setAppState('background'));
    expect(cameraProvider.session.isActive).toBe(false);
    await act(async () => setAppState('active'));
    expect(cameraProvider.session.isActive).toBe(true);
    expect(cameraProvider.bindCount).toBe(1);
  });

  test('the first view gets the camera back after a second view has used it', async () => {
    const secondView = { onAnalysis: vi.fn() };
    await renderViews({});
    await renderViews({ isActive: false }, secondView);
    deliverFrame();
    await renderViews({});
    deliverFrame();

    expect(secondView.onAnalysis).toHaveBeenCalledOnce();
    expect(onAnalysis).toHaveBeenCalledOnce();
  });

  test('frames inside minFrameIntervalMs are skipped, and every frame is disposed', async () => {
    await renderViews({ minFrameIntervalMs: 100 });
    vi.useFakeTimers({ toFake: ['performance'] });
    for (const elapsedMs of [0, 60, 39, 1]) {
      vi.advanceTimersByTime(elapsedMs);
      expect(deliverFrame().dispose).toHaveBeenCalledOnce();
    }
    expect(onAnalysis).toHaveBeenCalledTimes(2);
  });

  test('a frame that finishes after unmounting is not reported', async () => {
    await renderViews({});
    const { session } = cameraProvider;
    await renderViews();
    deliverFrame(session);
    expect(analyzeFrame).toHaveBeenCalledOnce();
    expect(onAnalysis).not.toHaveBeenCalled();
  });

  test('pipeline and camera errors are reported with their source', async () => {
    await renderViews({});
    analyzeFrame.mockImplementationOnce(() => {
      throw new Error('invoke failed');
    });
    expect(deliverFrame().dispose).toHaveBeenCalledOnce();
    cameraProvider.session.onError(new Error('camera removed'));
    expect(onFailure.mock.calls).toEqual([
      [{ source: 'pipeline', message: 'invoke failed' }],
      [{ source: 'camera', message: 'camera removed' }],
    ]);
  });

  test('no frame is analysed when the models fail to load', async () => {
    loadModels.mockRejectedValueOnce(new Error('wrong output'));
    await renderViews({});
    deliverFrame();
    expect(onFailure.mock.calls).toEqual([[{ source: 'models', message: 'wrong output' }]]);
    expect(analyzeFrame).not.toHaveBeenCalled();
  });
});

describe('camera permission', () => {
  const { VisionCamera } = visionCamera;

  test('concurrent requests share one prompt', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockImplementation(async () => {
      await Promise.resolve();
      VisionCamera.cameraPermissionStatus = 'authorized';
      return true;
    });
    const requests = [cameraAdapter.requestPermission(), cameraAdapter.requestPermission()];
    expect(await Promise.all(requests)).toEqual(['granted', 'granted']);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledOnce();
  });

  test('a denial is checked again on return from the system settings, with no prompt', async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    expect(await cameraAdapter.requestPermission()).toBe('denied');
    const listener = vi.fn();
    const unsubscribe = cameraAdapter.subscribeToPermission(listener);
    setAppState('background');
    VisionCamera.cameraPermissionStatus = 'authorized';
    setAppState('active');
    unsubscribe();
    setAppState('active');

    expect(listener.mock.calls).toEqual([['granted']]);
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });
});
