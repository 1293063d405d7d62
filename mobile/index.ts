import 'expo-router/entry';
import { drainQueue } from '@/store/captures/unattended';
import { defineBackgroundTask } from '@/utils/device/backgroundTask';

// Android runs this file and draws no screen, so nothing under app/ is loaded.
defineBackgroundTask(() => drainQueue());
