package product

import (
	"bytes"
	"context"
	"errors"
	"image/jpeg"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// The phone resizes a photo before the upload. The pixel limit bounds the memory of decoding it.
const (
	maxPhotoBytes      = 2 << 20
	maxPhotoSidePixels = 2048
)

// SavePhoto replaces the product's photo with the JPEG in content. Each upload gets a
// new photoId, so phones can cache a photo forever. It needs manageProducts.
// Error codes: invalid_photo, not_found, photo_too_large.
func (s *Service) SavePhoto(ctx context.Context, principal access.Principal, productID uuid.UUID, content []byte) (schema.Product, error) {
	if err := checkPhoto(content); err != nil {
		return schema.Product{}, err
	}
	photoID := uuid.New()
	path := s.getPhotoPath(principal.OrganizationID, photoID)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return schema.Product{}, err
	}

	// The file is complete before a row refers to it.
	var saved schema.Product
	err := os.WriteFile(path, content, 0o640)
	if err == nil {
		saved, err = s.replacePhoto(ctx, principal, productID, &photoID)
	}
	if err != nil {
		s.removePhotoFile(ctx, principal.OrganizationID, &photoID)
	}
	return saved, err
}

// DeletePhoto removes the product's photo, if it has one. It needs manageProducts.
// Error code: not_found.
func (s *Service) DeletePhoto(ctx context.Context, principal access.Principal, productID uuid.UUID) (schema.Product, error) {
	return s.replacePhoto(ctx, principal, productID, nil)
}

// ReadPhoto returns a photo of the principal's organization. It needs viewProducts.
// Error code: not_found.
func (s *Service) ReadPhoto(principal access.Principal, photoID uuid.UUID) ([]byte, error) {
	content, err := os.ReadFile(s.getPhotoPath(principal.OrganizationID, photoID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("photo", photoID)
	}
	return content, err
}

// RemoveOrganizationPhotos removes all photo files of an organization. Call it after its deletion has committed.
func RemoveOrganizationPhotos(photoDirectory string, organizationID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(photoDirectory, organizationID.String()))
}

func checkPhoto(content []byte) error {
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if len(content) > maxPhotoBytes || max(config.Width, config.Height) > maxPhotoSidePixels {
		return apperror.New(http.StatusRequestEntityTooLarge, "photo_too_large",
			"file exceeds %d bytes or %d pixels on a side", maxPhotoBytes, maxPhotoSidePixels).
			WithDetail("maxBytes", maxPhotoBytes).WithDetail("maxSidePixels", maxPhotoSidePixels)
	}
	if err == nil {
		// Only a full decode detects a truncated file.
		_, err = jpeg.Decode(bytes.NewReader(content))
	}
	if err != nil {
		return apperror.Invalid("invalid_photo", "file is not a JPEG image: %s", err)
	}
	return nil
}

func (s *Service) replacePhoto(ctx context.Context, principal access.Principal, productID uuid.UUID, photoID *uuid.UUID) (schema.Product, error) {
	var product Product
	var previousPhotoID *uuid.UUID
	err := s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, revision Revision) error {
		err := tx.Take(&product, "organization_id = ? AND id = ? AND NOT deleted", principal.OrganizationID, productID).Error
		if err != nil {
			return database.TranslateNotFound(err, "product", productID)
		}
		previousPhotoID, product.PhotoID = product.PhotoID, photoID
		return WriteProducts(tx, revision, []*Product{&product})
	})
	if err != nil {
		return schema.Product{}, err
	}
	s.removePhotoFile(ctx, principal.OrganizationID, previousPhotoID)
	return product.toSchema(principal.HasPermission(schema.PermissionViewCosts)), nil
}

// removePhotoFile only logs a failure, because the outcome of the request is already decided.
func (s *Service) removePhotoFile(ctx context.Context, organizationID uuid.UUID, photoID *uuid.UUID) {
	if photoID == nil {
		return
	}
	if err := os.Remove(s.getPhotoPath(organizationID, *photoID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.ErrorContext(ctx, "photo file not removed", "error", err)
	}
}

func (s *Service) getPhotoPath(organizationID, photoID uuid.UUID) string {
	return filepath.Join(s.photoDirectory, organizationID.String(), photoID.String()+".jpg")
}
