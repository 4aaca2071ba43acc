import Joi from 'joi';
import {
    currentPasswordField,
    emailField,
    newPasswordField,
    verificationCodeField,
} from './fields.js';

export const signInSchema = Joi.object({
    email: emailField.required(),
    password: currentPasswordField.required(),
});

export const refreshSchema = Joi.object({ refreshToken: Joi.string().max(1000).required() });

export const forgotPasswordSchema = Joi.object({ email: emailField.required() });

export const resetPasswordSchema = Joi.object({
    email: emailField.required(),
    code: verificationCodeField.required(),
    password: newPasswordField.required(),
});

export const changePasswordSchema = Joi.object({
    currentPassword: currentPasswordField.required(),
    password: newPasswordField.required(),
});

export const changeEmailSchema = Joi.object({
    email: emailField.required(),
    currentPassword: currentPasswordField.required(),
});

export const confirmEmailSchema = Joi.object({ code: verificationCodeField.required() });
