export { exportWebBuild as default } from '../../dev/web/exportWebBuild.ts';
