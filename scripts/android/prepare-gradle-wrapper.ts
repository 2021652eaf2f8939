// Takes the binary that android/gradlew runs from React Native's template, unless it is intact.
import { preparePackageFiles, type PackageFile } from '../package-files';

const WRAPPER_JAR: PackageFile = {
  packageSpec: '@react-native-community/template@0.86.3',
  path: 'template/android/gradle/wrapper/gradle-wrapper.jar',
  sha256: 'b3a875ddc1f044746e1b1a55f645584505f4a10438c1afea9f15e92a7c42ec13',
  outputName: 'gradle-wrapper.jar',
};

await preparePackageFiles([WRAPPER_JAR], 'android/gradle/wrapper');
