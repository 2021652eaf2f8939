import { App } from '../src/App';
import { createWebAdapters } from '../src/platform/web';
import { createHttpAttendanceApi } from '../src/services/api';
import { mountInSingleTab } from './mount';

mountInSingleTab(() => (
  <App adapters={createWebAdapters('lintel')} createApi={createHttpAttendanceApi} />
));
