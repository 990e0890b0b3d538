package system

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillory/server"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// yes stands for any 2xx status.
const yes = http.StatusOK

// accessRow has the expected status of one route for each kind of caller.
type accessRow struct {
	owner, manager, stockClerk, cashier int
	// otherStore is a manager who is not assigned to the store that the request names.
	otherStore int
	// otherOrganization is the owner of another organization. Where the request names
	// no record of this organization, it succeeds on the caller's own.
	otherOrganization int
	noOrganization    int
	noToken           int
}

// accessTable restates the specification's permission table. It is not derived from x-permission
// or package access, so that it finds mistakes in them.
var accessTable = map[string]accessRow{
	// Sign-in and the caller's own account. A cashier has no user account.
	"GET /healthz":                    {yes, yes, yes, yes, yes, yes, yes, yes},
	"POST /auth/code":                 {yes, yes, yes, yes, yes, yes, yes, yes},
	"POST /auth/verify":               {yes, yes, yes, yes, yes, yes, yes, yes},
	"POST /auth/cashier":              {yes, yes, yes, yes, yes, yes, yes, yes},
	"DELETE /auth/session":            {yes, yes, yes, yes, yes, yes, yes, 401},
	"GET /me":                         {yes, yes, yes, yes, yes, yes, yes, 401},
	"PATCH /me":                       {yes, yes, yes, 403, yes, yes, yes, 401},
	"PUT /me/membership":              {yes, yes, yes, 403, yes, yes, 404, 401},
	"POST /me/deletion":               {yes, yes, yes, 403, yes, yes, yes, 401},
	"POST /connection-requests":       {yes, yes, yes, 403, yes, yes, yes, 401},
	"POST /invitations/{id}/response": {yes, yes, yes, 403, yes, yes, yes, 401},

	// Team and settings: the owner.
	"PATCH /organization":     {yes, 403, 403, 403, 403, yes, 403, 401},
	"PUT /organization/owner": {yes, 403, 403, 403, 403, 404, 403, 401},
	"PUT /stores/{id}":        {yes, 403, 403, 403, 403, yes, 403, 401},
	"POST /stores/{id}/code":  {yes, 403, 403, 403, 403, 404, 403, 401},
	"GET /memberships":        {yes, 403, 403, 403, 403, yes, 403, 401},
	"POST /memberships":       {yes, 403, 403, 403, 403, 404, 403, 401},
	"PATCH /memberships/{id}": {yes, 403, 403, 403, 403, 404, 403, 401},
	"GET /devices":            {yes, 403, 403, 403, 403, yes, 403, 401},
	"PUT /devices/{id}":       {yes, yes, yes, yes, 403, 404, 403, 401},

	// Products: every role looks up, and owners and managers edit. The catalog belongs to no store.
	"GET /products":               {yes, yes, yes, yes, yes, yes, 403, 401},
	"GET /product-photos/{id}":    {yes, yes, yes, yes, yes, 404, 403, 401},
	"PATCH /products":             {yes, yes, 403, 403, yes, 422, 403, 401},
	"PUT /products/{id}":          {yes, yes, 403, 403, yes, yes, 403, 401},
	"DELETE /products/{id}":       {yes, yes, 403, 403, yes, 404, 403, 401},
	"POST /internal-barcodes":     {yes, yes, 403, 403, yes, 422, 403, 401},
	"PUT /products/{id}/photo":    {yes, yes, 403, 403, yes, 404, 403, 401},
	"DELETE /products/{id}/photo": {yes, yes, 403, 403, yes, 404, 403, 401},
	"POST /product-imports":       {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /unknown-barcodes":       {yes, yes, 403, 403, yes, yes, 403, 401},

	// Stock and receiving: every role but the cashier. Owners and managers post counts, adjust, transfer and reverse.
	"GET /stock":                         {yes, yes, yes, 403, 403, 404, 403, 401},
	"GET /stock-movements":               {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /stock-adjustments":            {yes, yes, 403, 403, 403, 404, 403, 401},
	"POST /stock-transfers":              {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /stock-counts":                  {yes, yes, yes, 403, 403, 404, 403, 401},
	"GET /stock-counts/{id}":             {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /stock-counts/{id}/operations": {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /stock-counts/{id}/post":       {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /receipts":                      {yes, yes, yes, 403, 403, 404, 403, 401},
	"GET /receipts/{id}":                 {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /receipts/{id}/operations":     {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /receipts/{id}/post":           {yes, yes, yes, 403, 403, 404, 403, 401},
	"POST /receipts/{id}/reversal":       {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /suppliers":                     {yes, yes, yes, 403, yes, yes, 403, 401},
	"GET /reorder-list":                  {yes, yes, yes, 403, 403, 404, 403, 401},

	// Checkout: every role but the stock clerk. By default a cashier does not refund.
	"POST /sales":                      {yes, yes, 403, yes, 403, 404, 403, 401},
	"GET /sale-lookup":                 {yes, yes, 403, yes, 403, 404, 403, 401},
	"GET /sales/{id}":                  {yes, yes, 403, yes, 403, 404, 403, 401},
	"GET /popular-products":            {yes, yes, 403, yes, 403, 404, 403, 401},
	"POST /sales/{id}/refunds":         {yes, yes, 403, 403, 403, 404, 403, 401},
	"POST /discarded-sales":            {yes, yes, 403, 403, yes, yes, 403, 401},
	"GET /shifts/{id}":                 {yes, yes, 403, yes, 403, 404, 403, 401},
	"PUT /shifts/{id}":                 {yes, yes, 403, yes, 403, 404, 403, 401},
	"POST /shifts/{id}/cash-movements": {yes, yes, 403, yes, 403, 404, 403, 401},
	"POST /shifts/{id}/close":          {yes, yes, 403, yes, 403, 404, 403, 401},

	// Orders: owners and managers. A cashier sees and hands over a pickup that is ready.
	"GET /orders":              {yes, yes, 403, yes, 403, 404, 403, 401},
	"GET /orders/{id}":         {yes, yes, 403, yes, 403, 404, 403, 401},
	"POST /orders/{id}/status": {yes, yes, 403, yes, 403, 404, 403, 401},
	"POST /orders":             {yes, yes, 403, 403, 403, 404, 403, 401},
	"PUT /orders/{id}":         {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /order-summary":       {yes, yes, 403, 403, yes, yes, 403, 401},

	// Analytics and export: owners and managers.
	"GET /sales":                   {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /shifts":                  {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /dashboard":               {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /analytics":               {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /analytics/products/{id}": {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /exports/{dataSet}":       {yes, yes, 403, 403, 403, 404, 403, 401},
	"GET /exports/{dataSet}/file":  {yes, yes, 403, 403, 403, 404, 403, 401},
}

func loadSpec(t *testing.T) *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	require.NoError(t, err)
	return spec
}

func listRoutes() []string {
	return slices.Sorted(maps.Keys(accessTable))
}

func TestAccessTableHasOneRowForEachRoute(t *testing.T) {
	var specRoutes []string
	for path, item := range loadSpec(t).Paths.Map() {
		for method := range item.Operations() {
			specRoutes = append(specRoutes, method+" "+path)
		}
	}

	assert.ElementsMatch(t, specRoutes, listRoutes())
}

type accessCase struct {
	name           string
	caller         test.Member
	expectedStatus int
}

func (f *fixture) listAccessCases(row accessRow) []accessCase {
	manager := f.AddMember(schema.RoleManager, f.StoreID)
	f.Server.Exec("INSERT INTO membership_stores VALUES (?, ?, ?)", f.OrganizationID, manager.MembershipID, f.secondStoreID)
	otherStoreID := f.AddStore("Station", "Europe/Berlin")
	// A role is refused in another store when it is refused in its own, and otherwise fares like the manager.
	getOtherStoreStatus := func(ownStoreStatus int) int {
		if ownStoreStatus != yes {
			return ownStoreStatus
		}
		return row.otherStore
	}
	return []accessCase{
		{"no token", test.Member{Client: f.Server.NewClient("")}, row.noToken},
		{"user without an organization", test.Member{Client: f.signUpUser()}, row.noOrganization},
		{"owner of another organization", f.Server.ConnectShop().Owner, row.otherOrganization},
		{"cashier of another store", f.AddMember(schema.RoleCashier, otherStoreID), getOtherStoreStatus(row.cashier)},
		{"stock clerk of another store", f.AddMember(schema.RoleStockClerk, otherStoreID), getOtherStoreStatus(row.stockClerk)},
		{"manager of another store", f.AddMember(schema.RoleManager, otherStoreID), row.otherStore},
		{"cashier", f.AddMember(schema.RoleCashier, f.StoreID), row.cashier},
		{"stock clerk", f.AddMember(schema.RoleStockClerk, f.StoreID), row.stockClerk},
		{"manager", manager, row.manager},
		// Last, because some routes end the session or the ownership with which the fixture creates records.
		{"owner", f.Owner, row.owner},
	}
}

func TestEachRouteAnswersEachCallerAsTheAccessTableSays(t *testing.T) {
	for _, route := range listRoutes() {
		t.Run(route, func(t *testing.T) {
			f := newFixture(t, test.NewServer(t))
			for _, testCase := range f.listAccessCases(accessTable[route]) {
				response := f.buildValidRequest(route, testCase.caller).send(testCase.caller.Client, route)

				status := response.Status
				if status < http.StatusMultipleChoices {
					status = yes
				}
				assert.Equal(t, testCase.expectedStatus, status, "caller: %s, response body: %.300q", testCase.name, response.Body)
			}
		})
	}
}
