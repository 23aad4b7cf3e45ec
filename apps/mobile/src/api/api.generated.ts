import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Server',
  'Account',
  'Members',
  'Workspaces',
  'Contexts',
  'Todos',
  'Spaces',
  'Sharing',
  'Search',
  'Ask',
  'Segments',
  'Chats',
  'Messages',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['Server'],
      }),
      getServerInfo: build.query<GetServerInfoApiResponse, GetServerInfoApiArg>({
        query: () => ({ url: `/server-info` }),
        providesTags: ['Server'],
      }),
      createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
        query: queryArg => ({ url: `/auth/session`, method: 'POST', body: queryArg.body }),
        invalidatesTags: [],
      }),
      deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Account'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.body }),
        invalidatesTags: ['Account', 'Members'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      listWorkspaces: build.query<ListWorkspacesApiResponse, ListWorkspacesApiArg>({
        query: () => ({ url: `/workspaces` }),
        providesTags: ['Workspaces'],
      }),
      createWorkspace: build.mutation<CreateWorkspaceApiResponse, CreateWorkspaceApiArg>({
        query: queryArg => ({ url: `/workspaces`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Workspaces'],
      }),
      renameWorkspace: build.mutation<RenameWorkspaceApiResponse, RenameWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Workspaces'],
      }),
      deleteWorkspace: build.mutation<DeleteWorkspaceApiResponse, DeleteWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Workspaces', 'Contexts', 'Todos'],
      }),
      transferWorkspace: build.mutation<TransferWorkspaceApiResponse, TransferWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/transfer`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Workspaces', 'Members'],
      }),
      moveContexts: build.mutation<MoveContextsApiResponse, MoveContextsApiArg>({
        query: queryArg => ({ url: `/context-moves`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Contexts', 'Spaces', 'Todos', 'Sharing', 'Search', 'Ask'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/members`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Members'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members', 'Workspaces', 'Contexts', 'Sharing', 'Todos'],
      }),
      updateMembership: build.mutation<UpdateMembershipApiResponse, UpdateMembershipApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      leaveWorkspace: build.mutation<LeaveWorkspaceApiResponse, LeaveWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Workspaces'],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invitees`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      listInvitees: build.query<ListInviteesApiResponse, ListInviteesApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invitees`,
        }),
        providesTags: ['Members'],
      }),
      revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invitees/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members'],
      }),
      listInvitations: build.query<ListInvitationsApiResponse, ListInvitationsApiArg>({
        query: () => ({ url: `/invitations` }),
        providesTags: ['Workspaces'],
      }),
      acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invitation/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Workspaces'],
      }),
      declineInvitation: build.mutation<DeclineInvitationApiResponse, DeclineInvitationApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invitation/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Workspaces'],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invites`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: queryArg => ({
          url: `/workspaces/${encodeURIComponent(String(queryArg.id))}/invites`,
        }),
        providesTags: ['Members'],
      }),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
        query: queryArg => ({
          url: `/invites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members'],
      }),
      redeemInvite: build.mutation<RedeemInviteApiResponse, RedeemInviteApiArg>({
        query: queryArg => ({ url: `/invite-redemptions`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Workspaces'],
      }),
      listSpaces: build.query<ListSpacesApiResponse, ListSpacesApiArg>({
        query: queryArg => ({
          url: `/spaces`,
          params: {
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Spaces'],
      }),
      createSpace: build.mutation<CreateSpaceApiResponse, CreateSpaceApiArg>({
        query: queryArg => ({ url: `/spaces`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Spaces'],
      }),
      renameSpace: build.mutation<RenameSpaceApiResponse, RenameSpaceApiArg>({
        query: queryArg => ({
          url: `/spaces/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Spaces', 'Contexts'],
      }),
      deleteSpace: build.mutation<DeleteSpaceApiResponse, DeleteSpaceApiArg>({
        query: queryArg => ({
          url: `/spaces/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Spaces', 'Contexts'],
      }),
      importContext: build.mutation<ImportContextApiResponse, ImportContextApiArg>({
        query: queryArg => ({
          url: `/contexts/import`,
          method: 'POST',
          body: queryArg.body,
          params: {
            workspaceId: queryArg.workspaceId,
            fileName: queryArg.fileName,
            startedAt: queryArg.startedAt,
            timeZone: queryArg.timeZone,
          },
        }),
        invalidatesTags: ['Contexts'],
      }),
      exportContext: build.query<ExportContextApiResponse, ExportContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/export`,
          params: {
            format: queryArg.format,
          },
        }),
        providesTags: [],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: [],
      }),
      createExportUrl: build.mutation<CreateExportUrlApiResponse, CreateExportUrlApiArg>({
        query: () => ({ url: `/me/export-url`, method: 'POST' }),
        invalidatesTags: [],
      }),
      streamAccountArchive: build.query<
        StreamAccountArchiveApiResponse,
        StreamAccountArchiveApiArg
      >({
        query: queryArg => ({
          url: `/me/export.zip`,
          params: {
            signature: queryArg.signature,
          },
        }),
        providesTags: [],
      }),
      createContext: build.mutation<CreateContextApiResponse, CreateContextApiArg>({
        query: queryArg => ({ url: `/contexts`, method: 'POST', body: queryArg.newContext }),
        invalidatesTags: ['Contexts'],
      }),
      listContexts: build.query<ListContextsApiResponse, ListContextsApiArg>({
        query: queryArg => ({
          url: `/contexts`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
            spaceId: queryArg.spaceId,
            isOwned: queryArg.isOwned,
          },
        }),
        providesTags: ['Contexts'],
      }),
      uploadChunk: build.mutation<UploadChunkApiResponse, UploadChunkApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/chunks/${encodeURIComponent(String(queryArg.chunkIndex))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      finishContext: build.mutation<FinishContextApiResponse, FinishContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/finish`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contexts'],
      }),
      finishContextPartially: build.mutation<
        FinishContextPartiallyApiResponse,
        FinishContextPartiallyApiArg
      >({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/finish-partially`,
          method: 'POST',
        }),
        invalidatesTags: ['Contexts'],
      }),
      retryContext: build.mutation<RetryContextApiResponse, RetryContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['Contexts'],
      }),
      getContext: build.query<GetContextApiResponse, GetContextApiArg>({
        query: queryArg => ({ url: `/contexts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Contexts'],
      }),
      updateContext: build.mutation<UpdateContextApiResponse, UpdateContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.contextChanges,
        }),
        invalidatesTags: ['Contexts', 'Spaces', 'Todos'],
      }),
      deleteContext: build.mutation<DeleteContextApiResponse, DeleteContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Contexts', 'Spaces', 'Todos', 'Sharing'],
      }),
      listSegments: build.query<ListSegmentsApiResponse, ListSegmentsApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/segments`,
        }),
        providesTags: ['Segments'],
      }),
      updateSegment: build.mutation<UpdateSegmentApiResponse, UpdateSegmentApiArg>({
        query: queryArg => ({
          url: `/segments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.segmentChanges,
        }),
        invalidatesTags: ['Contexts', 'Segments', 'Todos'],
      }),
      replaceText: build.mutation<ReplaceTextApiResponse, ReplaceTextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/replacements`,
          method: 'POST',
          body: queryArg.textReplacement,
        }),
        invalidatesTags: ['Contexts', 'Segments', 'Todos'],
      }),
      createSpeaker: build.mutation<CreateSpeakerApiResponse, CreateSpeakerApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/speakers`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contexts'],
      }),
      updateSpeaker: build.mutation<UpdateSpeakerApiResponse, UpdateSpeakerApiArg>({
        query: queryArg => ({
          url: `/speakers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.speakerChanges,
        }),
        invalidatesTags: ['Contexts', 'Segments', 'Todos'],
      }),
      mergeSpeaker: build.mutation<MergeSpeakerApiResponse, MergeSpeakerApiArg>({
        query: queryArg => ({
          url: `/speakers/${encodeURIComponent(String(queryArg.id))}/merge`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contexts', 'Segments', 'Todos'],
      }),
      setOwnSpeaker: build.mutation<SetOwnSpeakerApiResponse, SetOwnSpeakerApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/own-speaker`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contexts', 'Segments', 'Todos'],
      }),
      getVoiceProfile: build.query<GetVoiceProfileApiResponse, GetVoiceProfileApiArg>({
        query: () => ({ url: `/me/voice-profile` }),
        providesTags: ['Account'],
      }),
      saveVoiceProfile: build.mutation<SaveVoiceProfileApiResponse, SaveVoiceProfileApiArg>({
        query: queryArg => ({ url: `/me/voice-profile`, method: 'PUT', body: queryArg.body }),
        invalidatesTags: ['Account'],
      }),
      deleteVoiceProfile: build.mutation<DeleteVoiceProfileApiResponse, DeleteVoiceProfileApiArg>({
        query: () => ({ url: `/me/voice-profile`, method: 'DELETE' }),
        invalidatesTags: ['Account'],
      }),
      createAudioUrl: build.mutation<CreateAudioUrlApiResponse, CreateAudioUrlApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/audio-url`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      streamAudio: build.query<StreamAudioApiResponse, StreamAudioApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/audio.wav`,
          params: {
            signature: queryArg.signature,
          },
        }),
        providesTags: [],
      }),
      createPoint: build.mutation<CreatePointApiResponse, CreatePointApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/points`,
          method: 'POST',
          body: queryArg.newPoint,
        }),
        invalidatesTags: ['Contexts', 'Todos'],
      }),
      updatePoint: build.mutation<UpdatePointApiResponse, UpdatePointApiArg>({
        query: queryArg => ({
          url: `/points/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.pointChanges,
        }),
        invalidatesTags: ['Contexts', 'Todos'],
      }),
      deletePoint: build.mutation<DeletePointApiResponse, DeletePointApiArg>({
        query: queryArg => ({
          url: `/points/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Contexts', 'Todos'],
      }),
      listTodos: build.query<ListTodosApiResponse, ListTodosApiArg>({
        query: queryArg => ({
          url: `/todos`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
            done: queryArg.done,
          },
        }),
        providesTags: ['Todos'],
      }),
      listTodoCandidates: build.query<ListTodoCandidatesApiResponse, ListTodoCandidatesApiArg>({
        query: queryArg => ({
          url: `/todos/candidates`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Todos'],
      }),
      listTeamTodoMembers: build.query<ListTeamTodoMembersApiResponse, ListTeamTodoMembersApiArg>({
        query: queryArg => ({
          url: `/team-todos/members`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Todos', 'Members'],
      }),
      listTeamTodos: build.query<ListTeamTodosApiResponse, ListTeamTodosApiArg>({
        query: queryArg => ({
          url: `/team-todos`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ['Todos'],
      }),
      listTopicShares: build.query<ListTopicSharesApiResponse, ListTopicSharesApiArg>({
        query: queryArg => ({
          url: `/topic-shares`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Sharing'],
      }),
      createTopicShare: build.mutation<CreateTopicShareApiResponse, CreateTopicShareApiArg>({
        query: queryArg => ({ url: `/topic-shares`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Sharing'],
      }),
      updateTopicShare: build.mutation<UpdateTopicShareApiResponse, UpdateTopicShareApiArg>({
        query: queryArg => ({
          url: `/topic-shares/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Sharing'],
      }),
      deleteTopicShare: build.mutation<DeleteTopicShareApiResponse, DeleteTopicShareApiArg>({
        query: queryArg => ({
          url: `/topic-shares/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Sharing'],
      }),
      listApprovals: build.query<ListApprovalsApiResponse, ListApprovalsApiArg>({
        query: queryArg => ({
          url: `/share-requests`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Sharing'],
      }),
      approveShareRequest: build.mutation<
        ApproveShareRequestApiResponse,
        ApproveShareRequestApiArg
      >({
        query: queryArg => ({
          url: `/share-requests/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['Sharing'],
      }),
      declineShareRequest: build.mutation<
        DeclineShareRequestApiResponse,
        DeclineShareRequestApiArg
      >({
        query: queryArg => ({
          url: `/share-requests/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Sharing'],
      }),
      revokeShareRequest: build.mutation<RevokeShareRequestApiResponse, RevokeShareRequestApiArg>({
        query: queryArg => ({
          url: `/share-requests/${encodeURIComponent(String(queryArg.id))}/revoke`,
          method: 'POST',
        }),
        invalidatesTags: ['Sharing'],
      }),
      listContextShares: build.query<ListContextSharesApiResponse, ListContextSharesApiArg>({
        query: queryArg => ({ url: `/contexts/${encodeURIComponent(String(queryArg.id))}/shares` }),
        providesTags: ['Sharing'],
      }),
      shareContext: build.mutation<ShareContextApiResponse, ShareContextApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/shares`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Sharing'],
      }),
      listInbox: build.query<ListInboxApiResponse, ListInboxApiArg>({
        query: queryArg => ({
          url: `/inbox`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Sharing'],
      }),
      markContextRead: build.mutation<MarkContextReadApiResponse, MarkContextReadApiArg>({
        query: queryArg => ({
          url: `/contexts/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['Sharing'],
      }),
      getSharingCounts: build.query<GetSharingCountsApiResponse, GetSharingCountsApiArg>({
        query: queryArg => ({
          url: `/sharing-counts`,
          params: {
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Sharing'],
      }),
      askQuestion: build.mutation<AskQuestionApiResponse, AskQuestionApiArg>({
        query: queryArg => ({ url: `/ask`, method: 'POST', body: queryArg.newQuestion }),
        invalidatesTags: ['Ask'],
      }),
      listAskSuggestions: build.query<ListAskSuggestionsApiResponse, ListAskSuggestionsApiArg>({
        query: queryArg => ({
          url: `/ask/suggestions`,
          params: {
            workspaceId: queryArg.workspaceId,
            scope: queryArg.scope,
            scopeId: queryArg.scopeId,
          },
        }),
        providesTags: ['Search'],
      }),
      listAskTurns: build.query<ListAskTurnsApiResponse, ListAskTurnsApiArg>({
        query: queryArg => ({
          url: `/ask-turns`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
            scopeId: queryArg.scopeId,
          },
        }),
        providesTags: ['Ask'],
      }),
      rateAskTurn: build.mutation<RateAskTurnApiResponse, RateAskTurnApiArg>({
        query: queryArg => ({
          url: `/ask-turns/${encodeURIComponent(String(queryArg.id))}/rating`,
          method: 'PUT',
          body: queryArg.ratingChange,
        }),
        invalidatesTags: ['Ask'],
      }),
      searchSegments: build.query<SearchSegmentsApiResponse, SearchSegmentsApiArg>({
        query: queryArg => ({
          url: `/search`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
            query: queryArg.query,
            spaceId: queryArg.spaceId,
            contextId: queryArg.contextId,
          },
        }),
        providesTags: ['Search'],
      }),
      listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
        query: queryArg => ({
          url: `/chats`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Chats'],
      }),
      createChat: build.mutation<CreateChatApiResponse, CreateChatApiArg>({
        query: queryArg => ({ url: `/chats`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Chats'],
      }),
      countUnreadMessages: build.query<CountUnreadMessagesApiResponse, CountUnreadMessagesApiArg>({
        query: queryArg => ({
          url: `/chats/unread-count`,
          params: {
            workspaceId: queryArg.workspaceId,
          },
        }),
        providesTags: ['Chats'],
      }),
      getChat: build.query<GetChatApiResponse, GetChatApiArg>({
        query: queryArg => ({ url: `/chats/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Chats'],
      }),
      renameChat: build.mutation<RenameChatApiResponse, RenameChatApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Chats'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Messages'],
      }),
      rateMessage: build.mutation<RateMessageApiResponse, RateMessageApiArg>({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/rating`,
          method: 'PUT',
          body: queryArg.ratingChange,
        }),
        invalidatesTags: ['Messages'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetServerInfoApiResponse = /** status 200 Success */ {
  speechLanguage: string | null;
};
export type GetServerInfoApiArg = void;
export type CreateSessionApiResponse = /** status 200 Success */ Session;
export type CreateSessionApiArg = {
  body: {
    identityToken: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 Success */ User;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ User;
export type UpdateProfileApiArg = {
  body: {
    displayName?: string;
    handle?: string;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListWorkspacesApiResponse = /** status 200 Success */ {
  items: Workspace[];
  nextCursor: string | null;
};
export type ListWorkspacesApiArg = void;
export type CreateWorkspaceApiResponse = /** status 200 Success */ Workspace;
export type CreateWorkspaceApiArg = {
  body: {
    name: string;
  };
};
export type RenameWorkspaceApiResponse = unknown;
export type RenameWorkspaceApiArg = {
  id: string;
  body: {
    name: string;
  };
};
export type DeleteWorkspaceApiResponse = unknown;
export type DeleteWorkspaceApiArg = {
  id: string;
};
export type TransferWorkspaceApiResponse = unknown;
export type TransferWorkspaceApiArg = {
  id: string;
  body: {
    newOwnerId: string;
  };
};
export type MoveContextsApiResponse = unknown;
export type MoveContextsApiArg = {
  body: {
    contextIds: string[];
    /** The destination */
    workspaceId: string;
  };
};
export type ListMembersApiResponse = /** status 200 Success */ {
  items: Member[];
  nextCursor: string | null;
};
export type ListMembersApiArg = {
  id: string;
  before?: string;
  limit?: number;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
  userId: string;
};
export type UpdateMembershipApiResponse = unknown;
export type UpdateMembershipApiArg = {
  id: string;
  body: {
    agentAutoReply: boolean;
  };
};
export type LeaveWorkspaceApiResponse = unknown;
export type LeaveWorkspaceApiArg = {
  id: string;
};
export type InviteMemberApiResponse = /** status 200 Success */ Person;
export type InviteMemberApiArg = {
  id: string;
  body: {
    handle: string;
  };
};
export type ListInviteesApiResponse = /** status 200 Success */ {
  items: Person[];
  nextCursor: string | null;
};
export type ListInviteesApiArg = {
  id: string;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: string;
  userId: string;
};
export type ListInvitationsApiResponse = /** status 200 Success */ {
  items: Invitation[];
  nextCursor: string | null;
};
export type ListInvitationsApiArg = void;
export type AcceptInvitationApiResponse = /** status 200 Success */ Workspace;
export type AcceptInvitationApiArg = {
  id: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  id: string;
};
export type CreateInviteApiResponse = /** status 200 Success */ Invite;
export type CreateInviteApiArg = {
  id: string;
};
export type ListInvitesApiResponse = /** status 200 Success */ {
  items: Invite[];
  nextCursor: string | null;
};
export type ListInvitesApiArg = {
  id: string;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  id: string;
};
export type RedeemInviteApiResponse = /** status 200 Success */ Workspace;
export type RedeemInviteApiArg = {
  body: {
    code: string;
  };
};
export type ListSpacesApiResponse = /** status 200 Success */ {
  items: Space[];
  nextCursor: string | null;
};
export type ListSpacesApiArg = {
  workspaceId: string;
};
export type CreateSpaceApiResponse = /** status 200 Success */ Space;
export type CreateSpaceApiArg = {
  body: {
    name: string;
    workspaceId: string;
  };
};
export type RenameSpaceApiResponse = unknown;
export type RenameSpaceApiArg = {
  id: string;
  body: {
    name: string;
  };
};
export type DeleteSpaceApiResponse = unknown;
export type DeleteSpaceApiArg = {
  id: string;
};
export type ImportContextApiResponse = /** status 200 Success */ Context;
export type ImportContextApiArg = {
  workspaceId: string;
  /** Its extension selects audio or text */
  fileName: string;
  startedAt: string;
  timeZone: string;
  body: Blob;
};
export type ExportContextApiResponse = /** status 200 Success */ ExportedFile;
export type ExportContextApiArg = {
  id: string;
  format: ExportFormat;
};
export type ExportAccountApiResponse = unknown;
export type ExportAccountApiArg = void;
export type CreateExportUrlApiResponse = /** status 200 Success */ SignedUrl;
export type CreateExportUrlApiArg = void;
export type StreamAccountArchiveApiResponse = unknown;
export type StreamAccountArchiveApiArg = {
  signature: string;
};
export type CreateContextApiResponse = /** status 200 Success */ Context;
export type CreateContextApiArg = {
  newContext: NewContext;
};
export type ListContextsApiResponse = /** status 200 Success */ {
  items: ContextListItem[];
  nextCursor: string | null;
};
export type ListContextsApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
  spaceId?: string;
  isOwned?: 'true' | 'false';
};
export type UploadChunkApiResponse = unknown;
export type UploadChunkApiArg = {
  id: string;
  chunkIndex: number;
  body: Blob;
};
export type FinishContextApiResponse = /** status 200 Success */ Context;
export type FinishContextApiArg = {
  id: string;
  body: {
    chunkCount: number;
  };
};
export type FinishContextPartiallyApiResponse = /** status 200 Success */ Context;
export type FinishContextPartiallyApiArg = {
  id: string;
};
export type RetryContextApiResponse = /** status 200 Success */ Context;
export type RetryContextApiArg = {
  id: string;
};
export type GetContextApiResponse = /** status 200 Success */ Context;
export type GetContextApiArg = {
  id: string;
};
export type UpdateContextApiResponse = /** status 200 Success */ Context;
export type UpdateContextApiArg = {
  id: string;
  contextChanges: ContextChanges;
};
export type DeleteContextApiResponse = unknown;
export type DeleteContextApiArg = {
  id: string;
};
export type ListSegmentsApiResponse = /** status 200 Success */ {
  items: Segment[];
  nextCursor: string | null;
};
export type ListSegmentsApiArg = {
  id: string;
};
export type UpdateSegmentApiResponse = /** status 200 Success */ Segment;
export type UpdateSegmentApiArg = {
  id: string;
  segmentChanges: SegmentChanges;
};
export type ReplaceTextApiResponse = /** status 200 Success */ {
  changedSegmentCount: number;
};
export type ReplaceTextApiArg = {
  id: string;
  textReplacement: TextReplacement;
};
export type CreateSpeakerApiResponse = /** status 200 Success */ Speaker;
export type CreateSpeakerApiArg = {
  id: string;
  body: {
    name?: string | null;
  };
};
export type UpdateSpeakerApiResponse = /** status 200 Success */ Speaker;
export type UpdateSpeakerApiArg = {
  id: string;
  speakerChanges: SpeakerChanges;
};
export type MergeSpeakerApiResponse = /** status 200 Success */ Speaker;
export type MergeSpeakerApiArg = {
  id: string;
  body: {
    targetSpeakerId: string;
  };
};
export type SetOwnSpeakerApiResponse = unknown;
export type SetOwnSpeakerApiArg = {
  id: string;
  body: {
    /** Null when the user did not speak */
    speakerId: string | null;
  };
};
export type GetVoiceProfileApiResponse = /** status 200 Success */ {
  isSaved: boolean;
};
export type GetVoiceProfileApiArg = void;
export type SaveVoiceProfileApiResponse = unknown;
export type SaveVoiceProfileApiArg = {
  body: {
    contextId: string;
  };
};
export type DeleteVoiceProfileApiResponse = unknown;
export type DeleteVoiceProfileApiArg = void;
export type CreateAudioUrlApiResponse = /** status 200 Success */ SignedUrl;
export type CreateAudioUrlApiArg = {
  id: string;
};
export type StreamAudioApiResponse = unknown;
export type StreamAudioApiArg = {
  id: string;
  signature: string;
};
export type CreatePointApiResponse = /** status 200 Success */ Point;
export type CreatePointApiArg = {
  id: string;
  newPoint: NewPoint;
};
export type UpdatePointApiResponse = /** status 200 Success */ Point;
export type UpdatePointApiArg = {
  id: string;
  pointChanges: PointChanges;
};
export type DeletePointApiResponse = unknown;
export type DeletePointApiArg = {
  id: string;
};
export type ListTodosApiResponse = /** status 200 Success */ {
  items: Todo[];
  nextCursor: string | null;
};
export type ListTodosApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
  done?: 'true' | 'false';
};
export type ListTodoCandidatesApiResponse = /** status 200 Success */ {
  items: TodoCandidate[];
  nextCursor: string | null;
};
export type ListTodoCandidatesApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type ListTeamTodoMembersApiResponse = /** status 200 Success */ {
  items: TeamTodoMember[];
  nextCursor: string | null;
};
export type ListTeamTodoMembersApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type ListTeamTodosApiResponse = /** status 200 Success */ {
  items: TeamTodo[];
  nextCursor: string | null;
};
export type ListTeamTodosApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
  memberId: string;
};
export type ListTopicSharesApiResponse = /** status 200 Success */ {
  items: TopicShare[];
  nextCursor: string | null;
};
export type ListTopicSharesApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type CreateTopicShareApiResponse = /** status 200 Success */ TopicShare;
export type CreateTopicShareApiArg = {
  body: {
    workspaceId: string;
    recipientId: string;
    topic: string;
  };
};
export type UpdateTopicShareApiResponse = unknown;
export type UpdateTopicShareApiArg = {
  id: string;
  body: {
    active: boolean;
  };
};
export type DeleteTopicShareApiResponse = unknown;
export type DeleteTopicShareApiArg = {
  id: string;
};
export type ListApprovalsApiResponse = /** status 200 Success */ {
  items: Approval[];
  nextCursor: string | null;
};
export type ListApprovalsApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type ApproveShareRequestApiResponse = unknown;
export type ApproveShareRequestApiArg = {
  id: string;
};
export type DeclineShareRequestApiResponse = unknown;
export type DeclineShareRequestApiArg = {
  id: string;
};
export type RevokeShareRequestApiResponse = unknown;
export type RevokeShareRequestApiArg = {
  id: string;
};
export type ListContextSharesApiResponse = /** status 200 Success */ {
  items: ContextShare[];
  nextCursor: string | null;
};
export type ListContextSharesApiArg = {
  id: string;
};
export type ShareContextApiResponse = unknown;
export type ShareContextApiArg = {
  id: string;
  body: {
    recipientId: string;
  };
};
export type ListInboxApiResponse = /** status 200 Success */ {
  items: InboxItem[];
  nextCursor: string | null;
};
export type ListInboxApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type MarkContextReadApiResponse = unknown;
export type MarkContextReadApiArg = {
  id: string;
};
export type GetSharingCountsApiResponse = /** status 200 Success */ SharingCounts;
export type GetSharingCountsApiArg = {
  workspaceId: string;
};
export type AskQuestionApiResponse = /** status 200 Success */ AskTurn;
export type AskQuestionApiArg = {
  newQuestion: NewQuestion;
};
export type ListAskSuggestionsApiResponse = /** status 200 Success */ {
  suggestions: string[];
};
export type ListAskSuggestionsApiArg = {
  workspaceId: string;
  scope: AskScope;
  /** The Space or context; ignored for scope `all` */
  scopeId?: string | null;
};
export type ListAskTurnsApiResponse = /** status 200 Success */ {
  items: AskTurn[];
  nextCursor: string | null;
};
export type ListAskTurnsApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
  /** Only the turns about this Space or context */
  scopeId?: string;
};
export type RateAskTurnApiResponse = unknown;
export type RateAskTurnApiArg = {
  id: string;
  ratingChange: RatingChange;
};
export type SearchSegmentsApiResponse = /** status 200 Success */ {
  items: SearchMatch[];
  nextCursor: string | null;
  /** The newest contexts whose title or tags match; first page only */
  titleMatches: TitleMatch[];
};
export type SearchSegmentsApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
  query: string;
  spaceId?: string;
  contextId?: string;
};
export type ListChatsApiResponse = /** status 200 Success */ {
  items: Chat[];
  nextCursor: string | null;
};
export type ListChatsApiArg = {
  before?: string;
  limit?: number;
  workspaceId: string;
};
export type CreateChatApiResponse = /** status 200 Success */ Chat;
export type CreateChatApiArg = {
  body: {
    workspaceId: string;
    participantIds: string[];
    /** Applies to a group only */
    title?: string;
  };
};
export type CountUnreadMessagesApiResponse = /** status 200 Success */ {
  unreadCount: number;
};
export type CountUnreadMessagesApiArg = {
  workspaceId: string;
};
export type GetChatApiResponse = /** status 200 Success */ Chat;
export type GetChatApiArg = {
  id: string;
};
export type RenameChatApiResponse = /** status 200 Success */ Chat;
export type RenameChatApiArg = {
  id: string;
  body: {
    title: string | null;
  };
};
export type ListMessagesApiResponse = /** status 200 Success */ {
  items: Message[];
  nextCursor: string | null;
};
export type ListMessagesApiArg = {
  id: string;
  before?: string;
  limit?: number;
};
export type RateMessageApiResponse = unknown;
export type RateMessageApiArg = {
  id: string;
  ratingChange: RatingChange;
};
export type Mention = {
  userId: string;
  /** True when it names the member's agent */
  isAgent: boolean;
  /** The part of `body` that is the mention */
  text: string;
};
export type ClientEvents = {
  'message:send': {
    chatId: string;
    clientId: string;
    body: string;
    mentions?: Mention[];
    /** Confirms that mentioned members who are not in the chat join it */
    addsMentionedMembers?: boolean;
    timeZone?: string;
  };
  'chat:read': {
    chatId: string;
    sequence: number;
  };
  typing: {
    chatId: string;
  };
};
export type ExportFormat = 'recap' | 'markdown' | 'webvtt';
export type NewContext = {
  id: string;
  workspaceId: string;
  spaceId?: string | null;
  startedAt: string;
  timeZone: string;
  /** Omit to let the summary decide */
  isPrivate?: boolean | null;
  note?: string;
};
export type ConversationType =
  'standup' | 'interview' | 'one_on_one' | 'sales_call' | 'meeting' | 'other';
export type ContextChanges = {
  title?: string;
  type?: ConversationType;
  spaceId?: string | null;
  isPrivate?: boolean;
  note?: string;
  topicTags?: string[];
};
export type SegmentChanges = {
  text?: string;
  speakerId?: string;
};
export type TextReplacement = {
  searchText: string;
  replacementText: string;
};
export type SpeakerChanges = {
  name?: string | null;
  userId?: string | null;
};
export type PointKind = 'summary' | 'decision' | 'commitment';
export type SummarySection =
  | 'yesterday'
  | 'today'
  | 'blockers'
  | 'signals'
  | 'concerns'
  | 'needs'
  | 'objections'
  | 'next_steps'
  | 'topics'
  | 'feedback'
  | 'follow_ups'
  | 'key_points';
export type NewPoint = {
  kind: PointKind;
  text: string;
  sourceSegmentId: string;
  /** Summary points only */
  section?: SummarySection;
  /** Omit to assign it to the user */
  ownerSpeakerId?: string | null;
  dueDate?: string | null;
};
export type PointChanges = {
  text?: string;
  done?: boolean;
  ownerSpeakerId?: string | null;
  dueDate?: string | null;
};
export type AskScope = 'all' | 'space' | 'context';
export type NewQuestion = {
  workspaceId: string;
  scope: AskScope;
  /** The Space or context; ignored for scope `all` */
  scopeId?: string | null;
  question: string;
  timeZone: string;
  /** The turn that this may follow up on */
  previousTurnId?: string | null;
};
export type Rating = 'up' | 'down' | 'none';
export type RatingChange = {
  rating: Rating;
};
export type CacheTag =
  | 'Account'
  | 'Ask'
  | 'Chats'
  | 'Contexts'
  | 'Members'
  | 'Messages'
  | 'Search'
  | 'Segments'
  | 'Server'
  | 'Sharing'
  | 'Spaces'
  | 'Todos'
  | 'Workspaces';
export type CacheInvalidation = {
  tags: CacheTag[];
  contextId?: string;
};
export type PushMessage = {
  kind:
    | 'context_ready'
    | 'approval_requested'
    | 'share_received'
    | 'invitation'
    | 'message'
    | 'agent_replied';
  workspaceId: string;
  title: string;
  body: string;
  contextId?: string;
  chatId?: string;
};
export type AvatarColor = 'blue' | 'green' | 'orange' | 'violet' | 'pink' | 'teal' | 'yellow';
export type Person = {
  id: string;
  handle: string;
  displayName: string;
  avatarColor: AvatarColor;
};
export type StoredMention = {
  userId: string;
  /** True when it names the member's agent */
  isAgent: boolean;
  /** The part of `body` that is the mention */
  text: string;
};
export type AnswerStatus = 'answered' | 'not_found' | 'source_removed';
export type TextRange = {
  start: number;
  end: number;
};
export type Citation = {
  contextId: string;
  segmentId: string;
  /** The current text of the segment */
  quote: string;
  speakerName: string;
  isViewerSpeaking: boolean;
  startMs: number;
  contextTitle: string;
  contextType: ConversationType;
  contextStartedAt: string;
  /** False when the viewer cannot read the context */
  canOpen: boolean;
};
export type Message = {
  id: string;
  chatId: string;
  sequence: number;
  clientId: string;
  /** Null after the account's deletion */
  authorId: string | null;
  author: Person | null;
  isAgent: boolean;
  agentOfUserId: string | null;
  body: string;
  mentions: StoredMention[];
  createdAt: string;
  answerStatus: AnswerStatus | null;
  /** The key phrases of the text, in order */
  emphasis: TextRange[];
  citations: Citation[];
  rating: Rating;
};
export type ServerEvents = {
  'cache:invalidate': CacheInvalidation;
  'notification:new': PushMessage;
  'message:new': Message;
  'agent:reply': Message;
  'chat:read': {
    chatId: string;
    sequence: number;
  };
  typing: {
    chatId: string;
    userId: string;
  };
};
export type Acknowledgement =
  | {
      status: 'ok';
      message?: Message;
    }
  | {
      /** A failed event can be retried; a rejected one would fail again */
      status: 'rejected' | 'failed';
      error: {
        code: string;
        message: string;
      };
    };
export type ErrorResponse = {
  error: {
    code: string;
    message: string;
  };
};
export type User = {
  id: string;
  handle: string;
  displayName: string;
  avatarColor: AvatarColor;
  createdAt: string;
};
export type Session = {
  sessionToken: string;
  user: User;
};
export type Workspace = {
  id: string;
  name: string;
  ownerId: string;
  isPersonal: boolean;
  memberCount: number;
  createdAt: string;
};
export type Member = {
  id: string;
  handle: string;
  displayName: string;
  avatarColor: AvatarColor;
  role: 'owner' | 'member';
  agentAutoReply: boolean;
};
export type Invitation = {
  workspaceId: string;
  workspaceName: string;
  owner: Person;
};
export type Invite = {
  id: string;
  workspaceId: string;
  code: string;
  expiresAt: string;
};
export type Space = {
  id: string;
  workspaceId: string;
  name: string;
  createdBy: string | null;
  /** Covers only the contexts that the user can read */
  contextCount: number;
  lastContextAt: string | null;
};
export type ContextStatus = 'recording' | 'uploading' | 'processing' | 'ready' | 'failed';
export type FailureReason =
  'speech_models_missing' | 'decoding_failed' | 'transcription_failed' | 'summarization_failed';
export type Speaker = {
  id: string;
  label: string;
  name: string | null;
  displayName: string;
  /** The member who is this speaker */
  userId: string | null;
};
export type Point = {
  id: string;
  contextId: string;
  kind: PointKind;
  section: SummarySection | null;
  text: string;
  order: number;
  sourceSegmentId: string;
  sourceStartMs: number;
  ownerSpeakerId: string | null;
  ownerName: string | null;
  dueDate: string | null;
  done: boolean;
  editedAt: string | null;
};
export type Context = {
  id: string;
  workspaceId: string;
  spaceId: string | null;
  ownerId: string;
  title: string;
  type: ConversationType;
  status: ContextStatus;
  failureReason: FailureReason | null;
  startedAt: string;
  timeZone: string;
  durationSec: number;
  topicTags: string[];
  isPrivate: boolean;
  /** Null until the capture is finished */
  chunkCount: number | null;
  receivedChunkCount: number;
  processedChunkCount: number;
  owner: Person;
  spaceName: string | null;
  source: 'capture' | 'audio_import' | 'transcript_import';
  /** Null for everyone but the owner */
  note: string | null;
  isPrivacyAuto: boolean;
  /** False for everyone but the owner */
  hasAudio: boolean;
  hasSpeech: boolean;
  needsSpeakerConfirmation: boolean;
  isSummaryPending: boolean;
  missingChunkIndexes: number[];
  canFinishPartially: boolean;
  /** The type's sections, in order */
  sections: SummarySection[];
  speakers: Speaker[];
  points: Point[];
};
export type ExportedFile = {
  fileName: string;
  mimeType: string;
  content: string;
};
export type SignedUrl = {
  /** Signed path and query, relative to the server's URL */
  path: string;
  expiresAt: string;
};
export type ContextListItem = {
  id: string;
  workspaceId: string;
  spaceId: string | null;
  ownerId: string;
  title: string;
  type: ConversationType;
  status: ContextStatus;
  failureReason: FailureReason | null;
  startedAt: string;
  timeZone: string;
  durationSec: number;
  topicTags: string[];
  isPrivate: boolean;
  /** Null until the capture is finished */
  chunkCount: number | null;
  receivedChunkCount: number;
  processedChunkCount: number;
};
export type Segment = {
  id: string;
  contextId: string;
  index: number;
  speakerId: string;
  /** Display name */
  speaker: string;
  startMs: number;
  endMs: number;
  text: string;
};
export type Todo = {
  /** Also the id of the commitment: edit it at /points/{id} */
  id: string;
  contextId: string;
  contextTitle: string;
  contextType: ConversationType;
  workspaceId: string;
  ownerId: string;
  text: string;
  sourceSegmentId: string;
  dueDate: string | null;
  done: boolean;
  doneAt: string | null;
  isPrivate: boolean;
};
export type TodoCandidate = {
  contextId: string;
  contextTitle: string;
  contextType: ConversationType;
  startedAt: string;
  commitments: {
    id: string;
    text: string;
    speakerId: string;
    speakerName: string;
  }[];
};
export type TeamTodoMember = {
  id: string;
  handle: string;
  displayName: string;
  avatarColor: AvatarColor;
  /** Capped at 100 */
  openTodoCount: number;
};
export type TeamTodo = {
  id: string;
  text: string;
  dueDate: string | null;
  /** Null when the viewer cannot read the context */
  source: {
    contextId: string;
    contextTitle: string;
    contextType: ConversationType;
    sourceSegmentId: string;
  } | null;
};
export type TopicShare = {
  id: string;
  workspaceId: string;
  topic: string;
  active: boolean;
  recipient: Person;
  createdAt: string;
};
export type Approval = {
  id: string;
  topic: string;
  recipient: Person;
  context: ContextListItem;
  createdAt: string;
};
export type ContextShare = {
  id: string;
  state: 'pending' | 'approved';
  recipient: Person;
};
export type InboxItem = {
  id: string;
  topic: string | null;
  sender: Person;
  context: ContextListItem;
  sharedAt: string;
  isRead: boolean;
};
export type SharingCounts = {
  pendingCount: number;
  unreadCount: number;
};
export type AskTurn = {
  id: string;
  userId: string;
  workspaceId: string;
  scope: AskScope;
  scopeId: string | null;
  question: string;
  answer: string;
  answerStatus: AnswerStatus;
  /** The key phrases of the text, in order */
  emphasis: TextRange[];
  citations: Citation[];
  rating: Rating;
  /** Follow-up questions that have answers */
  suggestions: string[];
  createdAt: string;
};
export type SearchMatch = {
  contextId: string;
  segmentId: string;
  /** The current text of the segment */
  quote: string;
  speakerName: string;
  isViewerSpeaking: boolean;
  startMs: number;
  contextTitle: string;
  contextType: ConversationType;
  contextStartedAt: string;
  highlights: TextRange[];
};
export type TitleMatch = {
  contextId: string;
  contextTitle: string;
  contextType: ConversationType;
  contextStartedAt: string;
};
export type ChatParticipant = {
  id: string;
  handle: string;
  displayName: string;
  avatarColor: AvatarColor;
  /** False after leaving the workspace */
  isActive: boolean;
  agentAutoReply: boolean;
};
export type Chat = {
  id: string;
  workspaceId: string;
  title: string | null;
  isGroup: boolean;
  participantIds: string[];
  participants: ChatParticipant[];
  lastMessage: Message | null;
  lastActivityAt: string;
  lastReadSequence: number;
  unreadCount: number;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetServerInfoQuery,
  useLazyGetServerInfoQuery,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useListWorkspacesQuery,
  useLazyListWorkspacesQuery,
  useCreateWorkspaceMutation,
  useRenameWorkspaceMutation,
  useDeleteWorkspaceMutation,
  useTransferWorkspaceMutation,
  useMoveContextsMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
  useRemoveMemberMutation,
  useUpdateMembershipMutation,
  useLeaveWorkspaceMutation,
  useInviteMemberMutation,
  useListInviteesQuery,
  useLazyListInviteesQuery,
  useRevokeInvitationMutation,
  useListInvitationsQuery,
  useLazyListInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useCreateInviteMutation,
  useListInvitesQuery,
  useLazyListInvitesQuery,
  useRevokeInviteMutation,
  useRedeemInviteMutation,
  useListSpacesQuery,
  useLazyListSpacesQuery,
  useCreateSpaceMutation,
  useRenameSpaceMutation,
  useDeleteSpaceMutation,
  useImportContextMutation,
  useExportContextQuery,
  useLazyExportContextQuery,
  useExportAccountQuery,
  useLazyExportAccountQuery,
  useCreateExportUrlMutation,
  useStreamAccountArchiveQuery,
  useLazyStreamAccountArchiveQuery,
  useCreateContextMutation,
  useListContextsQuery,
  useLazyListContextsQuery,
  useUploadChunkMutation,
  useFinishContextMutation,
  useFinishContextPartiallyMutation,
  useRetryContextMutation,
  useGetContextQuery,
  useLazyGetContextQuery,
  useUpdateContextMutation,
  useDeleteContextMutation,
  useListSegmentsQuery,
  useLazyListSegmentsQuery,
  useUpdateSegmentMutation,
  useReplaceTextMutation,
  useCreateSpeakerMutation,
  useUpdateSpeakerMutation,
  useMergeSpeakerMutation,
  useSetOwnSpeakerMutation,
  useGetVoiceProfileQuery,
  useLazyGetVoiceProfileQuery,
  useSaveVoiceProfileMutation,
  useDeleteVoiceProfileMutation,
  useCreateAudioUrlMutation,
  useStreamAudioQuery,
  useLazyStreamAudioQuery,
  useCreatePointMutation,
  useUpdatePointMutation,
  useDeletePointMutation,
  useListTodosQuery,
  useLazyListTodosQuery,
  useListTodoCandidatesQuery,
  useLazyListTodoCandidatesQuery,
  useListTeamTodoMembersQuery,
  useLazyListTeamTodoMembersQuery,
  useListTeamTodosQuery,
  useLazyListTeamTodosQuery,
  useListTopicSharesQuery,
  useLazyListTopicSharesQuery,
  useCreateTopicShareMutation,
  useUpdateTopicShareMutation,
  useDeleteTopicShareMutation,
  useListApprovalsQuery,
  useLazyListApprovalsQuery,
  useApproveShareRequestMutation,
  useDeclineShareRequestMutation,
  useRevokeShareRequestMutation,
  useListContextSharesQuery,
  useLazyListContextSharesQuery,
  useShareContextMutation,
  useListInboxQuery,
  useLazyListInboxQuery,
  useMarkContextReadMutation,
  useGetSharingCountsQuery,
  useLazyGetSharingCountsQuery,
  useAskQuestionMutation,
  useListAskSuggestionsQuery,
  useLazyListAskSuggestionsQuery,
  useListAskTurnsQuery,
  useLazyListAskTurnsQuery,
  useRateAskTurnMutation,
  useSearchSegmentsQuery,
  useLazySearchSegmentsQuery,
  useListChatsQuery,
  useLazyListChatsQuery,
  useCreateChatMutation,
  useCountUnreadMessagesQuery,
  useLazyCountUnreadMessagesQuery,
  useGetChatQuery,
  useLazyGetChatQuery,
  useRenameChatMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useRateMessageMutation,
} = injectedRtkApi;
