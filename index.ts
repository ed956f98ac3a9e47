import { createDeviceDependencies } from '@/infrastructure/device-dependencies';
import { registerApp } from '@/presentation/register-app';

registerApp(createDeviceDependencies());
