import { asTableFault } from '../../csv/unreadable';
import { serve } from '../../workers/serve';
import { readListFile, type ListFile } from './readListFile';

serve({ read: (file: ListFile) => readListFile(file).catch(asTableFault) });
