import { writeGeometry } from './writeGeometry';
void writeGeometry(process.argv[2] ?? '');
