// Endpoints for collections. They share the Items tag, because a collection's listing and counts depend on files.

import { addCollectionFiles, moveCollectionFile, removeCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection, deleteCollection, renameCollection } from '#src/core/collections/edit-collections.js'
import { listCollections, requireCollection } from '#src/core/collections/get-collections.js'
import { api } from '#src/store/api.js'

const defineQuery = coreFunction => ({ query: args => library => coreFunction(library, args), providesTags: ['Items'] })
const defineMutation = coreFunction => ({ query: args => library => coreFunction(library, args), invalidatesTags: ['Items'] })

export const collectionsApi = api.injectEndpoints({
  endpoints: build => ({
    listCollections: build.query(defineQuery(listCollections)),
    getCollection: build.query(defineQuery(requireCollection)),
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
