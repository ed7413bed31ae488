// Endpoints for collections. They share the Items tag, because a collection's listing and counts depend on files.

import { addCollectionFiles, moveCollectionFile, removeCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection, deleteCollection, renameCollection } from '#src/core/collections/edit-collections.js'
import { listCollections, requireCollection } from '#src/core/collections/get-collections.js'
import { api, defineItemQuery, toQuery } from '#src/store/api.js'

const defineMutation = coreFunction => ({ query: toQuery(coreFunction), invalidatesTags: ['Items'] })

export const collectionsApi = api.injectEndpoints({
  endpoints: build => ({
    listCollections: build.query(defineItemQuery(listCollections)),
    getCollection: build.query(defineItemQuery(requireCollection)),
    createCollection: build.mutation(defineMutation(createCollection)),
    renameCollection: build.mutation(defineMutation(renameCollection)),
    deleteCollection: build.mutation(defineMutation(deleteCollection)),
    addCollectionFiles: build.mutation(defineMutation(addCollectionFiles)),
    removeCollectionFiles: build.mutation(defineMutation(removeCollectionFiles)),
    moveCollectionFile: build.mutation(defineMutation(moveCollectionFile))
  })
})

export const {
  useListCollectionsQuery,
  useGetCollectionQuery,
  useCreateCollectionMutation,
  useRenameCollectionMutation,
  useDeleteCollectionMutation,
  useAddCollectionFilesMutation,
  useRemoveCollectionFilesMutation
} = collectionsApi
