import '../../dev/emulatorEnv';
import { db } from '../../functions/core/store';

afterAll(() => db.terminate());
