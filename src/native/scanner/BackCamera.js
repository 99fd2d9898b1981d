import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

/** The camera set-up that both platforms share. Other props go to VisionCamera's Camera. */
export function BackCamera({ cameraRef, onReady, ...cameraProps }) {
  // The `torchMode` prop is not used: Android rejects it until the camera runs, and on a camera
  // without a torch, and the rejection would arrive as a camera failure.
  function reportReady() {
    const { controller } = cameraRef.current;
    onReady({
      hasTorch: controller.device.hasTorch,
      setTorch: isOn => controller.setTorchMode(isOn ? 'on' : 'off'),
    });
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive
      orientationSource="interface"
      onStarted={() => cameraRef.current && reportReady()}
      style={StyleSheet.absoluteFill}
      {...cameraProps}
    />
  );
}
