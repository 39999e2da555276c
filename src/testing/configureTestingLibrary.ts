import { configure } from '@testing-library/react-native';

// The default of 1 s is too short for real navigation and SQLite on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
