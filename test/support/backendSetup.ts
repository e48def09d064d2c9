import '../../dev/emulatorEnv';
// Vitest reruns a setup file for each test file, but evaluates its imports once.
import './skipUnusedStackMapping';
