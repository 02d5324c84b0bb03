import { z } from 'zod';
import {
  zApiKeyRecord,
  zCreatedApiKey,
  zCreatedWebhook,
  zDeliveryPage,
  zWebhookRecord,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

const TAGS = [{ type: LIVE_TAG, id: 'integrations' }];

export const {
  useCreateApiKeyMutation,
  useCreateWebhookMutation,
  useDeleteWebhookMutation,
  useListApiKeysQuery,
  useListDeliveriesQuery,
  useListWebhooksQuery,
  useResendDeliveryMutation,
  useRevokeApiKeyMutation,
  useSendTestEventMutation,
} = serverApi.injectEndpoints({
  endpoints(build) {
    const defineList = (url, schema) =>
      build.query({
        query: params => ({ url, params, schema }),
        providesTags: TAGS,
      });
    const defineCreation = (url, schema) =>
      build.mutation({
        query: data => ({ method: 'post', url, data, schema }),
        invalidatesTags: TAGS,
      });
    const defineAction = (method, getUrl) =>
      build.mutation({
        query: id => ({ method, url: getUrl(id) }),
        invalidatesTags: TAGS,
      });

    return {
      listApiKeys: defineList('/api-keys', z.array(zApiKeyRecord)),
      createApiKey: defineCreation('/api-keys', zCreatedApiKey),
      revokeApiKey: defineAction('delete', id => `/api-keys/${id}`),
      listWebhooks: defineList('/webhooks', z.array(zWebhookRecord)),
      createWebhook: defineCreation('/webhooks', zCreatedWebhook),
      deleteWebhook: defineAction('delete', id => `/webhooks/${id}`),
      sendTestEvent: defineAction('post', id => `/webhooks/${id}/test`),
      listDeliveries: defineList('/webhook-deliveries', zDeliveryPage),
      resendDelivery: defineAction(
        'post',
        id => `/webhook-deliveries/${id}/resend`,
      ),
    };
  },
});
