package auth

import "github.com/golang-jwt/jwt/v5"

func (s *Service) signToken(claims jwt.RegisteredClaims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.settings.TokenSecret)
}

// parseToken checks the audience too, so that one kind of token cannot be used as another.
func (s *Service) parseToken(token, audience string) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.settings.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.now))
	return claims, err
}
