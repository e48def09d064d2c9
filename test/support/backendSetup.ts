import '../../dev/emulatorEnv';
import { closeClients } from './rules';

afterAll(closeClients);
