import { accountRoutes } from '../account/account.routes.js';
import { askRoutes } from '../ask/ask.routes.js';
import { authRoutes } from '../auth/auth.routes.js';
import { chatRoutes } from '../chat/chat.routes.js';
import { contextRoutes } from '../contexts/context.routes.js';
import { exportRoutes } from '../exports/export.routes.js';
import { importRoutes } from '../imports/import.routes.js';
import { playbackRoutes } from '../playback/playback.routes.js';
import { pointRoutes } from '../points/point.routes.js';
import { segmentRoutes } from '../segments/segment.routes.js';
import { sharingRoutes } from '../sharing/sharing.routes.js';
import { spaceRoutes } from '../spaces/space.routes.js';
import { speakerRoutes } from '../speakers/speaker.routes.js';
import { voiceProfileRoutes } from '../speakers/voice-profile.routes.js';
import { todoRoutes } from '../todos/todo.routes.js';
import { uploadRoutes } from '../uploads/upload.routes.js';
import { workspaceRoutes } from '../workspaces/workspace.routes.js';
import type { Route } from './route.js';
import { serverRoutes } from './server.routes.js';

export const routes: Route[] = [
  ...serverRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...workspaceRoutes,
  ...spaceRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...uploadRoutes,
  ...contextRoutes,
  ...segmentRoutes,
  ...speakerRoutes,
  ...voiceProfileRoutes,
  ...playbackRoutes,
  ...pointRoutes,
  ...todoRoutes,
  ...sharingRoutes,
  ...askRoutes,
  ...chatRoutes,
];
