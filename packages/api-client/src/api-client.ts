import type * as Api from '@liftbar/types';

/** Every call fails with ApiError or NoConnectionError. */
export interface ApiClient {
  requestCode(request: Api.CodeRequest): Promise<void>;
  signIn(request: Api.SignInRequest): Promise<Api.Session>;
  signOut(): Promise<void>;

  listSites(): Promise<Api.SiteList>;
  createSite(site: Api.NewSite): Promise<Api.Site>;
  deleteSite(siteId: string): Promise<void>;

  listMembers(siteId: string, query: Api.MemberQuery): Promise<Api.MemberPage>;
  addMember(siteId: string, member: Api.NewMember): Promise<Api.Membership>;
  changeMember(
    siteId: string,
    memberId: string,
    patch: Api.MemberPatch
  ): Promise<Api.Membership>;
  removeMember(siteId: string, memberId: string): Promise<void>;
  getTemplate(siteId: string): Promise<Uint8Array<ArrayBuffer>>;
  importMembers(
    siteId: string,
    file: Uint8Array<ArrayBuffer>,
    options: { dryRun: boolean }
  ): Promise<Api.ImportResult>;

  startPairing(request: Api.PairingRequest): Promise<Api.Pairing>;
  finishPairing(proof: Api.PairingProof): Promise<Api.Gate>;
  changeGate(gateId: string, patch: Api.GatePatch): Promise<Api.Gate>;
  removeGate(gateId: string): Promise<void>;
  sealTime(gateId: string, request: Api.TimeRequest): Promise<Api.SealedTime>;

  refreshCredentials(): Promise<Api.CredentialSet>;
  listEvents(query: Api.EventQuery): Promise<Api.EventPage>;
  uploadEvents(events: Api.PhoneEvent[]): Promise<Api.EventReceipts>;
}

/** A client serves one sign-in, so a late answer never reaches the next one. */
export interface ApiAuth {
  token: string;
  onUnauthorized?: () => void;
}
