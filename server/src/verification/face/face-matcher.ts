import type { Matcher } from '../matcher';
import { createFaceReader, type FaceOptions } from './face-reader';
import { buildTemplate, compareFaces, judgeEnrollment, judgeMatch } from './judge';
import { MODEL_ID } from './model-files';

/** Throws at once if a model file is missing or damaged. Loads nothing until the first photo. */
export function createFaceMatcher(options: FaceOptions): Matcher {
  const reader = createFaceReader(options);
  return {
    modelId: MODEL_ID,
    async match(photo, template, { urgent }) {
      return judgeMatch(await reader.read({ photo, checkLiveness: true }, { urgent }), template);
    },
    async enroll(photos, { rebuild } = { rebuild: false }) {
      const readings = await Promise.all(
        photos.map(photo => reader.read({ photo, checkLiveness: false }, { urgent: !rebuild })),
      );
      return rebuild ? buildTemplate(readings) : judgeEnrollment(readings);
    },
    compare: compareFaces,
    close: () => reader.close(),
  };
}
