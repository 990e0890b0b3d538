package account

import (
	"context"

	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/order"
	"tillory/server/internal/product"
	"tillory/server/internal/receipt"
	"tillory/server/internal/schema"
	"tillory/server/internal/shift"
	"tillory/server/internal/stockcount"
	"tillory/server/internal/store"
)

// UpdateOrganization changes the organization's settings. It needs manageOrganization.
// Error codes: invalid_currency, currency_locked, amount_too_large, duplicate_scale_prefix.
func (s *Service) UpdateOrganization(ctx context.Context, principal access.Principal, input schema.OrganizationUpdate) (schema.Organization, error) {
	var previous, updated schema.Organization
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := store.LockOrganization(tx, principal.OrganizationID); err != nil {
			return err
		}
		if previous, err = store.GetOrganization(tx, principal.OrganizationID); err != nil {
			return err
		}
		if err := store.UpdateSettings(tx, previous.ID, input); err != nil {
			return err
		}
		if input.Currency != nil && *input.Currency != previous.Currency {
			if err := s.changeCurrency(tx, previous, *input.Currency); err != nil {
				return err
			}
		}
		updated, err = store.GetOrganization(tx, previous.ID)
		return err
	})
	if err != nil {
		return schema.Organization{}, err
	}

	topics := []event.Topic{event.TopicAccount}
	if updated.CurrencyExponent != previous.CurrencyExponent {
		topics = append(topics, event.TopicCatalog, event.TopicOrders, event.TopicDrafts)
	}
	for _, topic := range topics {
		s.events.Publish(event.Event{Topic: topic, OrganizationID: updated.ID})
	}
	return updated, nil
}

// changeCurrency keeps every stored amount the same in major units: 2.50 EUR becomes 2.500 KWD.
func (s *Service) changeCurrency(tx *gorm.DB, organization schema.Organization, currency string) error {
	exponent, err := money.GetCurrencyExponent(currency)
	if err != nil {
		return err
	}
	if err := store.CheckCurrencyUnlocked(organization); err != nil {
		return err
	}
	if exponent != organization.CurrencyExponent {
		rescaling := store.Rescaling{OrganizationID: organization.ID, ExponentDelta: exponent - organization.CurrencyExponent}
		if err := s.rescaleAmounts(tx, rescaling); err != nil {
			return err
		}
	}
	return store.SetCurrency(tx, organization.ID, currency, exponent)
}

// rescaleAmounts follows the lock order: documents, then the catalog version.
func (s *Service) rescaleAmounts(tx *gorm.DB, rescaling store.Rescaling) error {
	if err := order.RescaleAmounts(tx, rescaling); err != nil {
		return err
	}
	if err := receipt.RescaleCosts(tx, rescaling); err != nil {
		return err
	}
	if err := stockcount.RescaleCosts(tx, rescaling); err != nil {
		return err
	}
	if err := shift.RescaleCash(tx, rescaling); err != nil {
		return err
	}
	return product.RescalePrices(tx, rescaling, s.now())
}
