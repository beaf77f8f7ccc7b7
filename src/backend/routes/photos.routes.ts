import {
  idParamsSchema,
  photoInputSchema,
  photoQuerySchema,
} from '@standfast/domain';
import { Semaphore } from 'async-mutex';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { getUploadedFile } from '../middleware/multipart';
import { receivePhotoUpload } from '../middleware/photo-upload.middleware';
import { getRequestTimes } from '../middleware/request-times.middleware';
import { createPhoto, getPhotoFile } from '../services/photo.service';
import { sendCreateResult } from './send-create-result';

/** A photo is in memory while it is validated. The others wait on disk. */
const MAX_CONCURRENT_PHOTO_SAVES = 8;

export function createPhotosRouter(dependencies: Dependencies): Router {
  const router = Router();
  const { photoStore } = dependencies;
  const saveSemaphore = new Semaphore(MAX_CONCURRENT_PHOTO_SAVES);

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { size } = photoQuerySchema.parse(request.query);
    const file = await getPhotoFile(dependencies, getActor(response), id, size);
    response.type(file.contentType).send(file.content);
  });

  router.post(
    '/',
    receivePhotoUpload(photoStore.uploadDirectory),
    async (request, response) => {
      const uploadPath = getUploadedFile(request).path;
      try {
        const result = await saveSemaphore.runExclusive(() =>
          createPhoto(
            dependencies,
            getActor(response),
            { ...photoInputSchema.parse(request.body), uploadPath },
            getRequestTimes(request, response),
          ),
        );
        sendCreateResult(response, result);
      } catch (error) {
        await photoStore.deleteUpload(uploadPath);
        throw error;
      }
    },
  );

  return router;
}
