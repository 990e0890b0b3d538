package api

import (
	"context"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/schema"
)

// The values of x-permission that are not a schema.Permission.
const (
	accessPublic   = "public"
	accessSignedIn = "signedIn"
)

const principalKey = "principal"

const organizationHeader = "X-Organization-Id"

// newGuard returns the middleware that enforces each operation's x-permission.
func newGuard(spec *openapi3.T, sessions *auth.Service) (gin.HandlerFunc, error) {
	requirementsByRoute, err := readRequirements(spec)
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		requirement := requirementsByRoute[getRoute(c)]
		if requirement == accessPublic {
			return
		}
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		principal, err := sessions.Authenticate(c.Request.Context(), token)
		if err == nil && requirement != accessSignedIn {
			err = authorize(principal, schema.Permission(requirement), c.GetHeader(organizationHeader))
		}
		if err != nil {
			renderError(c, err)
			return
		}
		c.Set(principalKey, principal)
	}, nil
}

// A membership switch keeps the token, so a phone that missed the response still works for the previous
// organization. The 403 keeps its queued writes pending, and out of the organization that it switched to.
func authorize(principal access.Principal, permission schema.Permission, expectedOrganizationID string) error {
	if expectedOrganizationID != "" && expectedOrganizationID != principal.OrganizationID.String() {
		return apperror.Forbidden("the session does not act in the organization that %s names", organizationHeader)
	}
	return principal.RequirePermission(permission)
}

func readRequirements(spec *openapi3.T) (map[string]string, error) {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	requirementsByRoute := map[string]string{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			requirement, _ := operation.Extensions["x-permission"].(string)
			if requirement != accessPublic && requirement != accessSignedIn && !schema.Permission(requirement).Valid() {
				return nil, fmt.Errorf("%s %s has the missing or unknown x-permission %q", method, path, requirement)
			}
			requirementsByRoute[method+" "+toGinPath.Replace(path)] = requirement
		}
	}
	return requirementsByRoute, nil
}

// getPrincipal returns the caller of an operation that is not public.
func getPrincipal(ctx context.Context) access.Principal {
	return ctx.Value(principalKey).(access.Principal)
}

// findPrincipal returns the caller, when the guard has authenticated one.
func findPrincipal(c *gin.Context) (principal access.Principal, isSignedIn bool) {
	principal, isSignedIn = c.Value(principalKey).(access.Principal)
	return principal, isSignedIn
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
